import { DUE_SOON_DAYS } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { size, space } from '@/theme';
import type { Scheduler } from '../hooks/useScheduler';
import { TickMark } from './TickMark';

const LABELS = [
  ['all', 'All'],
  ['due', `Due in ${DUE_SOON_DAYS} days`],
  ['discounts', 'Discounts'],
] as const;

/** Ticks or unticks many bills at once. */
export function QuickPicks({ run }: { run: Scheduler }) {
  if (run.idsOf('all').length < 2) return null;
  const picks = LABELS.map(([pick, label]) => ({ label, ids: run.idsOf(pick) })).filter(({ ids }) => ids.length > 0);
  return (
    <View role="group" aria-label="Select" style={styles.picks}>
      {picks.map(({ label, ids }) => (
        <Tap
          key={label}
          role="checkbox"
          aria-checked={run.areTicked(ids)}
          onPress={() => run.toggle(ids)}
          style={styles.pick}
        >
          <TickMark tick={run.areTicked(ids)} />
          <Copy variant="captionStrong">{`${label} (${ids.length})`}</Copy>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingLeft: space.lg,
    marginVertical: -space.sm,
  },
  pick: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.target },
});
