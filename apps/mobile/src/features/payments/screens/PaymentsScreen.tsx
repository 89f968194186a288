import { can, PAYMENT_ATTENTIONS, PAYMENT_STATUSES, type Payment } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import { Chips, Fab, Page, PagedList, RecordCard } from '@/components';
import { useMe } from '@/data';
import { usePaymentsInfiniteQuery } from '@/data/endpoints/payments';
import { formatAmount, formatDate } from '@/format';
import { openRecord } from '@/navigation';
import { labelsOf, pillsOf, STATUS_PILLS } from '../wording';

const POLL_MS = 10_000;
const FILTERS = [
  { value: undefined, label: 'All' },
  ...PAYMENT_STATUSES.map((value) => ({ value, label: STATUS_PILLS[value].label })),
];

export function PaymentsScreen() {
  const params = useLocalSearchParams<{ status?: string; attention?: string }>();
  const status = PAYMENT_STATUSES.find((known) => known === params.status);
  const attention = PAYMENT_ATTENTIONS.find((known) => known === params.attention);
  const query = usePaymentsInfiniteQuery(
    { status, attention },
    { pollingInterval: POLL_MS, skipPollingIfUnfocused: true },
  );
  const pays = can(useMe().user.role, 'treasury');
  return (
    <Page
      title="Payments"
      scroll={false}
      header={
        <Chips
          label="Status"
          options={FILTERS}
          value={status}
          onChange={(next) => router.setParams({ status: next, attention: undefined })}
        />
      }
      fab={pays && <Fab label="Pay bills" onPress={() => router.push('/pay')} />}
    >
      <PagedList<Payment>
        query={{ ...query, data: query.currentData }}
        renderItem={(payment) => (
          <RecordCard
            title={payment.payeeName}
            note={labelsOf(payment)}
            pills={pillsOf(payment)}
            icon={Banknote}
            tone={STATUS_PILLS[payment.status].tone}
            amount={formatAmount(payment.amount, payment.currency)}
            date={formatDate(payment.paidOn ?? payment.payDate)}
            onPress={() => openRecord('payment', payment.id)}
          />
        )}
        empty={{
          icon: Banknote,
          title: status ? `No ${status} payments` : 'No payments yet',
          message: pays
            ? 'Tap + to pay approved invoices and expenses.'
            : 'Payments appear here once a payer confirms them.',
        }}
      />
    </Page>
  );
}
