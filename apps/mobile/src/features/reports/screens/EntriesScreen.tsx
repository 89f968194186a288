import type { EntriesFilter } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import { Copy, PageFrame } from '@/components';
import { useEntriesInfiniteQuery } from '@/data/endpoints/reports';
import { EntryList } from '../components/EntryList';
import { ExportButton } from '../components/ExportButton';
import { FigureBar } from '../components/FigureBar';
import { usePeriod } from '../hooks/useReportDates';
import { describePeriod } from '../periods';

/** The entries behind a period's figure. */
export function EntriesScreen() {
  const { title = 'Entries', vendorId, movement } = useLocalSearchParams<{ title?: string } & EntriesFilter>();
  const filter = { ...usePeriod(), vendorId, movement };
  const query = useEntriesInfiniteQuery(filter);
  return (
    <PageFrame
      title={title}
      scroll={false}
      actions={<ExportButton name="entries" filter={filter} />}
      header={
        <>
          <Copy variant="small" muted center>
            {describePeriod(filter)}
          </Copy>
          <FigureBar label="Total" of={query.data?.pages[0]} />
        </>
      }
    >
      <EntryList isOfVendor={!!vendorId} query={query} />
    </PageFrame>
  );
}
