import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { radius, space, usePalette } from '@/theme';
import type { Concern } from '../attention';

/** What to see to before anything else. */
export function Urgent({ concerns }: { concerns: Concern[] }) {
  return (
    <View style={{ gap: space.sm }}>
      {concerns.map((concern) => (
        <Strip key={concern.title} concern={concern} />
      ))}
    </View>
  );
}

function Strip({ concern: { title, note, value, icon: Icon, tone, onPress } }: { concern: Concern }) {
  const { ink, tint } = usePalette().tones[tone];
  return (
    <Tap onPress={onPress} style={[styles.strip, { backgroundColor: tint }]}>
      <Icon size={20} color={ink} />
      <View style={styles.words}>
        <Copy variant="smallStrong" tone={tone}>
          {title}
        </Copy>
        <Copy variant="caption" tone={tone}>
          {value ? `${note} · ${value}` : note}
        </Copy>
      </View>
      <ChevronRight size={18} color={ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
});
