import { Copy, Loaded, PageFrame } from '@/components';
import { useRollForwardQuery } from '@/data/endpoints/reports';
import { PeriodChoice } from '../components/DateChoice';
import { ExportButton } from '../components/ExportButton';
import { RollForwardCard } from '../components/RollForwardCard';
import { usePeriod } from '../hooks/useReportDates';

export function RollForwardScreen() {
  const period = usePeriod();
  const { currentData: data, error, refetch } = useRollForwardQuery(period);
  return (
    <PageFrame
      title="Roll-forward"
      header={<PeriodChoice period={period} />}
      actions={<ExportButton name="roll-forward" filter={period} />}
      onRefresh={refetch}
    >
      <Loaded query={{ data, error, refetch }}>{(report) => <RollForwardCard report={report} />}</Loaded>
      <Copy variant="small" muted>
        Everything counts on the day it was recorded, so a period that has ended never changes. A void or a returned
        payment shows in the period when it happened.
      </Copy>
    </PageFrame>
  );
}
