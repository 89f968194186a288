import { describeEntry, type Entries } from '@payables/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { PagedList, RecordCard, type PagedQuery } from '@/components';
import { useMe } from '@/data';
import { formatAmount, formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { billedAs } from '../wording';

interface Props {
  query: PagedQuery<Entries['items'][number]>;
  header?: ReactElement;
  /** The page names the vendor, so its cards need not. */
  isOfVendor: boolean;
}

export function EntryList({ query, header, isOfVendor }: Props) {
  const { baseCurrency } = useMe().company;
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(entry) => (
        <RecordCard
          title={isOfVendor ? entry.number : entry.vendorName}
          note={isOfVendor ? describeEntry(entry) : `${describeEntry(entry)} · ${entry.number}`}
          pills={billedAs(entry, baseCurrency)}
          icon={entry.paymentId ? Banknote : FileText}
          tone={entry.amount < 0 ? 'good' : 'neutral'}
          amount={formatAmount(entry.baseAmount, baseCurrency)}
          date={`Recorded ${formatFullDate(entry.day)}`}
          onPress={() =>
            entry.paymentId ? openRecord('payment', entry.paymentId) : openRecord('invoice', entry.invoiceId)
          }
        />
      )}
      empty={{ icon: BookOpen, title: 'Nothing in these dates', message: 'Try a longer period.' }}
    />
  );
}
