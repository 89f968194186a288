import { ATTENTION_LABELS, PAYMENT_STATUSES, type Payment } from '@payables/domain';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import { Chips, Fab, PageFrame, PagedList, RecordCard, RoundButton, SearchBox, TotalBar } from '@/components';
import { formatAmount, formatCount, formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { AttentionCard } from '../components/AttentionCard';
import { usePaymentList } from '../hooks/usePaymentList';
import { labelsOf, pillsOf, STATUS_PILLS } from '../wording';

const STATUSES = PAYMENT_STATUSES.map((status) => ({ value: { status }, label: STATUS_PILLS[status].label }));

export function PaymentsScreen() {
  const list = usePaymentList();
  const { status, attention, search, pays } = list;
  const all = { value: {}, label: 'All' };
  const pressing = attention && { value: { attention }, label: ATTENTION_LABELS[attention] };
  const chosen = pressing ?? STATUSES.find(({ value }) => value.status === status) ?? all;
  const isFiltered = chosen !== all || !!search;
  const totals = list.query.data?.pages[0]?.totals;
  return (
    <PageFrame
      title={list.title}
      scroll={false}
      actions={pays && <RoundButton icon={FileText} label="Bank files" onPress={() => router.push('/bank-files')} />}
      header={
        <>
          <SearchBox label="Search payees" value={search} onChange={list.setSearch} />
          <Chips
            label="Status"
            options={[all, ...(pressing ? [pressing] : []), ...STATUSES]}
            value={chosen.value}
            onChange={list.show}
          />
          {!!totals?.count && <TotalBar {...totals} label={formatCount(totals.count, 'payment')} />}
        </>
      }
      fab={pays && <Fab icon={Send} label="Pay bills" onPress={() => router.push('/pay')} />}
    >
      <PagedList<Payment>
        query={list.query}
        header={status || search || list.isOfFile ? null : <AttentionCard list={list} />}
        renderItem={(payment) => (
          <RecordCard
            title={payment.payeeName}
            note={labelsOf(payment)}
            pills={pillsOf(payment)}
            icon={Banknote}
            tone={STATUS_PILLS[payment.status].tone}
            amount={formatAmount(payment.amount, payment.currency)}
            date={formatFullDate(payment.paidOn ?? payment.payDate)}
            onPress={() => openRecord('payment', payment.id)}
          />
        )}
        empty={{
          icon: Banknote,
          title: isFiltered ? 'No such payments' : 'No payments yet',
          message: isFiltered
            ? 'Choose All, or search for another payee.'
            : pays
              ? 'Approved invoices and expenses are paid from here.'
              : 'Payments appear here once a payer confirms them.',
          action: pays && !isFiltered ? { label: 'Choose what to pay', onPress: () => router.push('/pay') } : undefined,
        }}
      />
    </PageFrame>
  );
}
