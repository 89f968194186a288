import { router, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useForm } from 'react-hook-form';
import { Empty, PageFrame } from '@/components';
import { useEntriesInfiniteQuery, useRollForwardQuery } from '@/data/endpoints/reports';
import { VendorField } from '@/features/vendors';
import { PeriodChoice } from '../components/DateChoice';
import { EntryList } from '../components/EntryList';
import { ExportButton } from '../components/ExportButton';
import { RollForwardCard } from '../components/RollForwardCard';
import { usePeriod } from '../hooks/useReportDates';

export function VendorStatementScreen() {
  const { vendorId } = useLocalSearchParams<{ vendorId?: string }>();
  const period = usePeriod('year');
  const { control } = useForm({ values: { vendorId } });
  const [filter, when] = [{ ...period, vendorId }, { skip: !vendorId }];
  const { currentData: report } = useRollForwardQuery(filter, when);
  const entries = useEntriesInfiniteQuery(filter, when);
  return (
    <PageFrame
      title="Vendor statement"
      scroll={false}
      actions={!!vendorId && <ExportButton name="entries" filter={filter} />}
      header={
        <>
          <VendorField control={control} name="vendorId" onPicked={({ id }) => router.setParams({ vendorId: id })} />
          <PeriodChoice period={period} />
        </>
      }
    >
      {vendorId ? (
        <EntryList
          isOfVendor
          query={{ ...entries, data: entries.currentData }}
          header={report && <RollForwardCard report={report} vendorId={vendorId} />}
        />
      ) : (
        <Empty icon={Store} title="Choose a vendor" message="Then set their own statement beside this one." />
      )}
    </PageFrame>
  );
}
