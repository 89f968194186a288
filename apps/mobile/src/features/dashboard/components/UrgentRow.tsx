import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Copy, Disc, Tap } from '@/components';
import { space, usePalette } from '@/theme';
import type { Concern } from '../attention';

/** Lower than a Row, so that the chart still starts on the first screen. */
export function UrgentRow({ concern: { title, note, value, icon, tone, onPress } }: { concern: Concern }) {
  return (
    <Tap onPress={onPress} style={styles.row}>
      <Disc icon={icon} tone={tone} />
      <View style={styles.words}>
        <Copy variant="smallStrong" tone={tone}>
          {title}
        </Copy>
        <Copy variant="caption" muted>
          {value ? `${note} · ${value}` : note}
        </Copy>
      </View>
      <ChevronRight size={18} color={usePalette().muted} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
