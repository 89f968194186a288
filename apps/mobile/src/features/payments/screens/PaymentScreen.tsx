import { can, type Payment } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import { Card, Loaded, PageFrame, Pair, RecordHead, Row, Section, Timeline } from '@/components';
import { useMe } from '@/data';
import { useSourceAccountsQuery } from '@/data/endpoints/payments';
import { formatAmount, formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { PaymentActions } from '../components/PaymentActions';
import { PaymentNotices } from '../components/PaymentNotices';
import { RemittanceSection } from '../components/RemittanceSection';
import { useLivePayment } from '../hooks/useLivePayment';
import { isLive, METHOD_NAMES, STATUS_PILLS } from '../wording';

export function PaymentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLivePayment(id);
  return (
    <PageFrame key={id} title="Payment" onRefresh={query.refetch}>
      <Loaded query={query}>{(payment) => <PaymentDetail payment={payment} />}</Loaded>
    </PageFrame>
  );
}

function PaymentDetail({ payment }: { payment: Payment }) {
  const pays = can(useMe().user.role, 'treasury');
  const account = useSourceAccountsQuery(undefined, { skip: !pays }).data?.find(
    ({ id }) => id === payment.sourceAccountId,
  );
  const { status, currency } = payment;
  const pill = STATUS_PILLS[status];
  const hasAdvice = status === 'paid' || (isLive(payment) && !!payment.providerRef);
  // The buttons that a notice asks for stand right under it.
  const needsWord = !!payment.attention && payment.attention.code !== 'needs_bank_file';
  return (
    <>
      <RecordHead
        icon={Banknote}
        tone={pill.tone}
        amount={formatAmount(payment.amount, currency)}
        note={payment.payeeName}
        pills={[pill]}
      />
      <PaymentNotices payment={payment} />
      {needsWord && <PaymentActions payment={payment} />}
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
      {hasAdvice && <RemittanceSection payment={payment} />}
      <Card>
        <Pair label="Method" value={METHOD_NAMES[payment.method]} />
        <Pair label="From" value={account?.name} />
        <Pair label="To account" value={payment.payeeAccount} />
        <Pair label="Pay date" value={payment.paidOn ? null : formatFullDate(payment.payDate)} />
        <Pair label="Paid on" value={payment.paidOn && formatFullDate(payment.paidOn)} />
        <Pair label="Cheque number" value={payment.chequeNumber} />
        <Pair label="Bank reference" value={payment.providerRef} />
      </Card>
      {!needsWord && <PaymentActions payment={payment} />}
    </>
  );
}
