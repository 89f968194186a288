import CheckCheck from 'lucide-react-native/icons/check-check';
import { StyleSheet, View } from 'react-native';
import { Button, Copy, PageFrame, PagedList, TotalBar } from '@/components';
import { formatCount } from '@/format';
import { space } from '@/theme';
import { OutcomeSheet } from '../components/OutcomeSheet';
import { WaitingCard } from '../components/WaitingCard';
import { useWaiting } from '../hooks/useWaiting';

export function WaitingScreen() {
  const waiting = useWaiting();
  const count = waiting.ticked.length;
  const totals = waiting.query.data?.pages[0]?.totals;
  return (
    <PageFrame
      title="Waiting on me"
      scroll={false}
      header={
        waiting.cleanCount > 0 && (
          <View style={styles.bar}>
            <Copy variant="small" muted style={styles.hint}>
              Items with no exceptions or warnings can be approved together.
            </Copy>
            <Button
              label={waiting.allTicked ? 'Select none' : 'Select all'}
              variant="text"
              size="small"
              onPress={waiting.toggleAll}
            />
          </View>
        )
      }
      footer={
        count > 0 && (
          <>
            <TotalBar {...waiting.tickedTotal} />
            <Button
              label={`Approve ${formatCount(count, 'item')}`}
              size="footer"
              loading={waiting.approving}
              onPress={waiting.approveTicked}
            />
          </>
        )
      }
    >
      <PagedList
        query={waiting.query}
        header={totals?.count ? <TotalBar {...totals} label={formatCount(totals.count, 'item')} /> : null}
        renderItem={(item) => (
          <WaitingCard item={item} ticked={waiting.isTicked(item)} onToggle={() => waiting.toggle(item)} />
        )}
        empty={{
          icon: CheckCheck,
          title: 'Nothing is waiting on you',
          message: 'Invoices, purchase orders and expenses appear here when they need your approval.',
        }}
      />
      <OutcomeSheet outcomes={waiting.outcomes} onClose={waiting.dismissOutcomes} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hint: { flex: 1 },
});
