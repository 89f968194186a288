import type { Payment } from '@payables/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Copy, Empty, Loaded, PageFrame, PagedList, RecordCard, Sheet } from '@/components';
import { PinPad } from '@/features/payments';
import { formatAmount, formatFullDate, formatDateTime } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';
import { useRestoreReview } from '../hooks/useRestoreReview';

const STEPS = [
  'If the bank has a payment below that shows as not sent, cancel it, and record it as paid by hand.',
  'Record as paid by hand whatever else the bank has paid since. Those bills show as unpaid here.',
  'Enter any change of bank details again.',
];

function Guide({ restoredFrom }: { restoredFrom: string }) {
  return (
    <View style={styles.guide}>
      <Card>
        <Copy role="heading" variant="strong">
          Check against your bank
        </Copy>
        <Copy variant="small" muted>
          Payables knows of nothing after {formatDateTime(restoredFrom)}, so it could pay a bill twice.
        </Copy>
        {STEPS.map((step, index) => (
          <Copy key={step} variant="small">
            {index + 1}. {step}
          </Copy>
        ))}
      </Card>
    </View>
  );
}

const paymentCard = ({ id, payeeName, payeeAccount, providerRef, amount, currency, payDate }: Payment) => (
  <RecordCard
    title={payeeName}
    note={payeeAccount ?? 'By hand'}
    pills={[providerRef ? { label: 'Sent', tone: 'info' } : { label: 'Not sent', tone: 'waiting' }]}
    icon={Banknote}
    tone={providerRef ? 'info' : 'waiting'}
    amount={formatAmount(amount, currency)}
    date={formatFullDate(payDate)}
    onPress={() => openRecord('payment', id)}
  />
);

export function RestoreReviewScreen() {
  const { review, payments, mayResume, asksPin, setAsksPin, resume } = useRestoreReview();
  return (
    <PageFrame
      title="Payments in flight"
      scroll={false}
      footer={mayResume && <Button label="Resume sending" size="footer" onPress={() => setAsksPin(true)} />}
    >
      <Loaded query={review}>
        {({ restoredFrom }) =>
          restoredFrom ? (
            <PagedList<Payment>
              query={payments}
              header={<Guide restoredFrom={restoredFrom} />}
              renderItem={paymentCard}
              empty={{
                icon: Banknote,
                title: 'None in flight',
                message: 'Record what the bank has paid since, then resume.',
              }}
            />
          ) : (
            <Empty icon={CircleCheck} title="Sending is on" message="There is nothing to review." />
          )
        }
      </Loaded>
      <Sheet visible={asksPin} title="Resume sending" onClose={() => setAsksPin(false)}>
        <PinPad
          prompt="I have checked these payments against the bank. Those that are due may now be sent."
          onPin={resume}
        />
      </Sheet>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ guide: { paddingBottom: space.md } });
