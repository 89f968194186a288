import CheckCheck from 'lucide-react-native/icons/check-check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { PageFrame, PagedList, RecordCard } from '@/components';
import { useMe } from '@/data';
import { useUnbilledInfiniteQuery } from '@/data/endpoints/reports';
import { formatAmount, formatQty } from '@/format';
import { openRecord } from '@/navigation';
import { AsOfChoice } from '../components/DateChoice';
import { ExportButton } from '../components/ExportButton';
import { FigureBar } from '../components/FigureBar';
import { useAsOf } from '../hooks/useReportDates';
import { billedAs } from '../wording';

export function UnbilledScreen() {
  const asOf = useAsOf();
  const { baseCurrency } = useMe().company;
  const query = useUnbilledInfiniteQuery({ asOf });
  return (
    <PageFrame
      title="Received, not invoiced"
      scroll={false}
      header={<AsOfChoice asOf={asOf} />}
      actions={<ExportButton name="unbilled" filter={{ asOf }} />}
    >
      <PagedList
        query={{ ...query, data: query.currentData }}
        keyOf={({ poId }) => poId}
        header={<FigureBar label="To accrue" of={query.currentData?.pages[0]} />}
        renderItem={(order) => (
          <RecordCard
            title={order.vendorName}
            note={order.lines.map(({ qty, desc }) => `${formatQty(qty)} × ${desc}`).join('\n')}
            pills={billedAs(order, baseCurrency)}
            icon={PackageCheck}
            amount={formatAmount(order.baseAmount, baseCurrency)}
            date={order.number}
            onPress={() => openRecord('purchase_order', order.poId)}
          />
        )}
        empty={{
          icon: CheckCheck,
          title: 'Nothing to accrue',
          message: 'Goods show here from the day they are received until their invoice is submitted.',
        }}
      />
    </PageFrame>
  );
}
