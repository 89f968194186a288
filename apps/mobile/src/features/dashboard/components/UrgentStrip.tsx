import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { radius, space, usePalette } from '@/theme';
import type { Concern } from '../attention';

/** The one thing to see to first. */
export function UrgentStrip({ concern: { title, note, value, icon: Icon, tone, onPress } }: { concern: Concern }) {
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
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.lg },
  words: { flex: 1 },
});
