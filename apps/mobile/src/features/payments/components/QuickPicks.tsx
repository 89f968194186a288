import { StyleSheet, View } from 'react-native';
import { Button, Copy } from '@/components';
import { space } from '@/theme';
import type { Scheduler } from '../hooks/useScheduler';

/** Ticks many bills at once. */
export function QuickPicks({ run }: { run: Scheduler }) {
  const picks = [
    { label: 'Due in 7 days', ids: run.dueSoonIds },
    { label: 'Discounts', ids: run.discountedIds },
    { label: 'All', ids: run.allIds },
  ].filter(({ ids }) => ids.length > 0);
  if (run.allIds.length < 2) return null;
  return (
    <View role="group" aria-label="Select">
      <Copy variant="overline" muted>
        Select
      </Copy>
      <View style={styles.picks}>
        {picks.map(({ label, ids }) => (
          <Button
            key={label}
            label={`${label} (${ids.length})`}
            variant="text"
            size="small"
            disabled={run.areTicked(ids)}
            style={styles.pick}
            onPress={() => run.toggle(ids)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picks: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.lg },
  pick: { marginRight: -space.sm },
});
