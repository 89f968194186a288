import type { PurchaseOrder } from '@payables/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '@/components';
import { formatFullDate, formatDateTime, formatDay } from '@/format';
import { space } from '@/theme';
import { useProposal } from '../hooks/useProposal';
import { openProposal } from '../orderLook';

export function VendorAnswer({ order }: { order: PurchaseOrder }) {
  const { acknowledgement, decline, vendorName, deliveryDate } = order;
  const proposal = openProposal(order);
  const { running, answer } = useProposal(order.id);
  return (
    <>
      {proposal && (
        <Notice
          tone="waiting"
          icon={CalendarClock}
          title={`${vendorName} proposes ${formatFullDate(proposal.date)}`}
          message={proposal.comment || `Instead of ${formatFullDate(deliveryDate)}.`}
        >
          <View style={styles.answers}>
            <Button
              label={`Accept ${formatDay(proposal.date)}`}
              size="small"
              loading={running === 'accept'}
              disabled={!!running}
              onPress={() => answer(proposal.date, true)}
            />
            <Button
              label={`Keep ${formatDay(deliveryDate)}`}
              variant="outlined"
              size="small"
              loading={running === 'keep'}
              disabled={!!running}
              onPress={() => answer(proposal.date, false)}
            />
          </View>
        </Notice>
      )}
      {acknowledgement && (
        <Notice
          tone="good"
          title={`Acknowledged by ${acknowledgement.name}`}
          message={formatDateTime(acknowledgement.at)}
        />
      )}
      {decline && <Notice tone="bad" title={`Declined on ${formatDateTime(decline.at)}`} message={decline.comment} />}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
