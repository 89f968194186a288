import { AGE_LABELS, type OpenItemsFilter } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileText from 'lucide-react-native/icons/file-text';
import { PageFrame, PagedList, RecordCard } from '@/components';
import { useMe } from '@/data';
import { useOpenItemsInfiniteQuery } from '@/data/endpoints/reports';
import { formatAmount, formatFullDate, formatDay } from '@/format';
import { openRecord } from '@/navigation';
import { ExportButton } from '../components/ExportButton';
import { FigureBar } from '../components/FigureBar';
import { useAsOf } from '../hooks/useReportDates';
import { AGE_TONES, billedAs } from '../wording';

/** The documents behind a balance. */
export function OpenItemsScreen() {
  const { title = 'Open items', vendorId, age } = useLocalSearchParams<{ title?: string } & OpenItemsFilter>();
  const filter = { asOf: useAsOf(), vendorId, age };
  const { baseCurrency } = useMe().company;
  const query = useOpenItemsInfiniteQuery(filter);
  return (
    <PageFrame
      title={title}
      scroll={false}
      header={<FigureBar label={formatDay(filter.asOf)} of={query.data?.pages[0]} />}
      actions={<ExportButton name="open-items" filter={filter} />}
    >
      <PagedList
        query={query}
        keyOf={({ invoiceId }) => invoiceId}
        renderItem={(item) => (
          <RecordCard
            title={item.vendorName}
            note={item.number}
            pills={[
              { label: item.age === 'credit' ? 'Credit' : AGE_LABELS[item.age], tone: AGE_TONES[item.age] },
              ...billedAs(item, baseCurrency),
            ]}
            icon={FileText}
            tone={AGE_TONES[item.age]}
            amount={formatAmount(item.baseAmount, baseCurrency)}
            date={item.age === 'credit' ? formatFullDate(item.issueDate) : `Due ${formatFullDate(item.dueDate)}`}
            onPress={() => openRecord('invoice', item.invoiceId)}
          />
        )}
        empty={{ icon: CheckCheck, title: 'Nothing open here', message: 'Go back and choose another line or date.' }}
      />
    </PageFrame>
  );
}
