import { addAmounts, can } from '@payables/domain';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import { Button, Card, Row, Section } from '@/components';
import { itemsOf, useMe } from '@/data';
import { usePaymentsInfiniteQuery } from '@/data/endpoints/payments';
import { formatAmount, formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { pollWhile, useMoneyRefresh } from '../hooks/useLivePayment';
import { isLive, STATUS_PILLS, wayOf } from '../wording';

/** The payments of one invoice or expense. `owed` is what no finished payment has covered, or 0 if it is not payable. */
export function SourcePayments({ sourceId, owed }: { sourceId: string; owed: number }) {
  const { role } = useMe().user;
  const query = usePaymentsInfiniteQuery({ sourceId }, { skip: !can(role, 'books') });
  const payments = itemsOf(query.currentData);
  const isMoving = payments.some(({ status, providerRef }) => status === 'processing' && providerRef);
  usePaymentsInfiniteQuery({ sourceId }, { skip: !payments.some(isLive), ...pollWhile(isMoving) });
  useMoneyRefresh(payments.map(({ status }) => status).join());
  const shares = payments.map((payment) => ({
    payment,
    share: payment.allocations.find((allocation) => allocation.sourceId === sourceId)?.amount ?? 0,
  }));
  const underWay = payments
    .filter(isLive)
    .flatMap(({ allocations }) => allocations.filter((allocation) => allocation.sourceId === sourceId))
    .flatMap(({ amount, discount }) => [amount, discount]);
  const offersPaying = can(role, 'treasury') && owed > addAmounts(underWay, payments[0]?.currency ?? '');
  if (shares.length === 0 && !offersPaying) return null;
  return (
    <Section small title="Payments">
      {shares.length > 0 && (
        <Card variant="rows">
          {shares.map(({ payment: { id, status, paidOn, payDate, currency, ...way }, share }) => (
            <Row
              key={id}
              icon={Banknote}
              tone={STATUS_PILLS[status].tone}
              title={`Payment ${status}`}
              note={`${wayOf(way)} · ${formatFullDate(paidOn ?? payDate)}`}
              value={formatAmount(share, currency)}
              onPress={() => openRecord('payment', id)}
            />
          ))}
        </Card>
      )}
      {offersPaying && (
        <Button label="Schedule payment" onPress={() => router.push({ pathname: '/pay', params: { sourceId } })} />
      )}
    </Section>
  );
}
