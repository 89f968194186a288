import { type CashEntry, can } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Banknote from 'lucide-react-native/icons/banknote';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { Button, PageFrame, PagedList, type PillProps, RecordCard, TotalBar } from '@/components';
import { useMe } from '@/data';
import { type CashListFilters, useCashListInfiniteQuery } from '@/data/endpoints/forecast';
import { formatAmount, formatCount, formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { LAYER_LOOKS } from '../layers';

const ICONS = {
  invoice: FileText,
  payment: Banknote,
  purchase_order: ClipboardList,
  expense: Wallet,
  inflow: ArrowDownLeft,
};
const PILLS: Record<CashEntry['flow'], PillProps> = {
  ...LAYER_LOOKS,
  inflow: { label: 'Expected in', tone: 'good' },
  received: { label: 'Taken as received', tone: 'good' },
  sent: { label: 'Sent', tone: 'info' },
};

/** The rows behind a figure of the forecast, or behind the discounts about to lapse. */
export function CashListScreen() {
  const { title = 'Going out', ...filters } = useLocalSearchParams<{ title?: string } & CashListFilters>();
  const query = useCashListInfiniteQuery(filters);
  const totals = query.data?.pages[0]?.totals;
  const { user, company } = useMe();
  const offersPaying = can(user.role, 'treasury') && !!filters.of && !!totals?.count;
  return (
    <PageFrame
      title={title}
      scroll={false}
      header={totals && <TotalBar {...totals} label={formatCount(totals.count, filters.of ? 'discount' : 'item')} />}
      footer={
        offersPaying && (
          <Button label="Take the discounts" size="footer" onPress={() => router.push('/pay?pick=discounts')} />
        )
      }
    >
      <PagedList<CashEntry>
        query={query}
        renderItem={({ refType, refId, flow, name, label, date, amount, original }) => (
          <RecordCard
            title={name}
            note={original ? `${label} · ${formatAmount(original.amount, original.currency)}` : label}
            pills={[PILLS[flow]]}
            icon={ICONS[refType]}
            tone={PILLS[flow].tone}
            amount={formatAmount(amount, totals?.currency ?? '')}
            date={`${filters.of ? 'Pay by ' : date < company.today && flow in LAYER_LOOKS ? 'Since ' : ''}${formatFullDate(date)}`}
            onPress={() => openRecord(refType, refId)}
          />
        )}
        empty={{
          icon: CheckCheck,
          title: 'Nothing here',
          message: 'Nothing falls under this heading now. Go back and choose another.',
        }}
      />
    </PageFrame>
  );
}
