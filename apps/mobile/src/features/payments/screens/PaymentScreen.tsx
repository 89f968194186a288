import { can, type Payment } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import { Button, Card, Loaded, Notice, Page, Pair, RecordHead, Row, Section } from '@/components';
import { useMe } from '@/data';
import { useSourceAccountsQuery } from '@/data/endpoints/payments';
import { formatAmount, formatDate } from '@/format';
import { openRecord } from '@/navigation';
import { PaymentActions } from '../components/PaymentActions';
import { Timeline } from '../components/Timeline';
import { useLivePayment } from '../hooks/useLivePayment';
import { METHOD_NAMES, STATUS_PILLS } from '../wording';

export function PaymentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLivePayment(id);
  return (
    <Page key={id} title="Payment" onRefresh={query.refetch}>
      <Loaded query={query}>{(payment) => <PaymentDetail payment={payment} />}</Loaded>
    </Page>
  );
}

function PaymentDetail({ payment }: { payment: Payment }) {
  const pays = can(useMe().user.role, 'treasury');
  const account = useSourceAccountsQuery(undefined, { skip: !pays }).data?.find(
    ({ id }) => id === payment.sourceAccountId,
  );
  const { attention, status, currency } = payment;
  const pill = STATUS_PILLS[status];
  const payAgain = () => router.push({ pathname: '/pay', params: { sourceId: payment.sourceIds.join(',') } });
  const openBank = () => openRecord(payment.payeeType === 'vendor' ? 'vendor' : 'staff_bank', payment.payeeId);
  return (
    <>
      <RecordHead
        icon={Banknote}
        tone={pill.tone}
        amount={formatAmount(payment.amount, currency)}
        note={payment.payeeName}
        pills={[pill]}
      />
      {attention && (
        <Notice tone="waiting" message={attention.message}>
          {pays && attention.code === 'needs_bank_file' && (
            <Button label="Make the bank file" size="small" onPress={() => router.push('/bank-files')} />
          )}
          {pays && attention.code === 'bank_change_pending' && (
            <Button label="Open bank details" size="small" onPress={openBank} />
          )}
        </Notice>
      )}
      {status === 'failed' && !attention && (
        <Notice
          tone="bad"
          title="This payment did not go through"
          message={payment.failureReason ?? 'The bank gave no reason.'}
        >
          {pays && <Button label="Pay again" size="small" onPress={payAgain} />}
        </Notice>
      )}
      <Section small title="Timeline">
        <Timeline events={payment.events} tone={pill.tone} />
      </Section>
      <Section small title="Pays">
        <Card variant="rows">
          {payment.allocations.map(({ sourceId, sourceType, label, amount, discount }) => (
            <Row
              key={sourceId}
              title={label}
              note={discount ? `After a discount of ${formatAmount(discount, currency)}` : null}
              value={formatAmount(amount, currency)}
              onPress={() => openRecord(sourceType, sourceId)}
            />
          ))}
        </Card>
      </Section>
      <Card>
        <Pair label="Method" value={METHOD_NAMES[payment.method]} />
        <Pair label="From" value={account?.name} />
        <Pair label="To account" value={payment.payeeAccount} />
        <Pair label="Pay date" value={formatDate(payment.payDate)} />
        <Pair label="Paid on" value={payment.paidOn && formatDate(payment.paidOn)} />
        <Pair label="Cheque number" value={payment.chequeNumber} />
        <Pair label="Bank reference" value={payment.providerRef} />
      </Card>
      <PaymentActions payment={payment} />
    </>
  );
}
