import { useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { PageFrame, PagedList, TotalBar } from '@/components';
import { useInvoicesInfiniteQuery, type InvoiceFilters } from '@/data/endpoints/invoices';
import { formatCount } from '@/format';
import { InvoiceCard } from '../components/InvoiceCard';

/** The rows behind a figure. Every parameter but `title` is a filter of the API's list. */
export function FilteredInvoicesScreen() {
  const { title = 'Invoices', ...filters } = useLocalSearchParams<{ title?: string } & Omit<InvoiceFilters, 'limit'>>();
  const query = useInvoicesInfiniteQuery(filters);
  const totals = query.data?.pages[0]?.totals;
  return (
    <PageFrame
      title={title}
      scroll={false}
      header={
        totals && (
          <TotalBar label={formatCount(totals.count, 'invoice')} amount={totals.amount} currency={totals.currency} />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} owed={!!totals} />}
        empty={{
          icon: CheckCheck,
          title: 'No invoices here',
          message: 'None fall under this heading now. The Invoices tab lists them all.',
        }}
      />
    </PageFrame>
  );
}
