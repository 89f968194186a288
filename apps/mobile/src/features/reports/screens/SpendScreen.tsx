import type { ReportPeriodFilter, Spend } from '@payables/domain';
import { router } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { PageFrame, PagedList } from '@/components';
import { useMe } from '@/data';
import { useSpendQuery } from '@/data/endpoints/reports';
import { formatMonth } from '@/format';
import { PeriodChoice } from '../components/DateChoice';
import { ExportButton } from '../components/ExportButton';
import { FigureBar } from '../components/FigureBar';
import { ShareBars } from '../components/ShareBars';
import { VendorTotal } from '../components/VendorTotal';
import { usePeriod } from '../hooks/useReportDates';
import { monthWithin } from '../periods';

const monthsOf = ({ months }: Pick<Spend, 'months'>) =>
  months.map(({ month, total }) => ({ month, label: formatMonth(month), amount: total.amount }));

export function SpendScreen() {
  const period = usePeriod('year');
  const { baseCurrency } = useMe().company;
  const { currentData: spend, error, refetch } = useSpendQuery(period);
  const opening = (title: string, filter: ReportPeriodFilter) => () =>
    router.push({ pathname: '/report/entries', params: { title, movement: 'spend', ...period, ...filter } });
  return (
    <PageFrame
      title="Spend"
      scroll={false}
      header={<PeriodChoice period={period} />}
      actions={<ExportButton name="spend" filter={period} />}
    >
      <PagedList
        query={{ data: spend?.vendors, error, refetch }}
        keyOf={({ vendorId }) => vendorId}
        header={
          spend?.vendors.length ? (
            <>
              <FigureBar label="Invoiced" of={spend} />
              <ShareBars
                currency={baseCurrency}
                bars={monthsOf(spend).map(({ month, ...bar }) => ({
                  ...bar,
                  tone: 'info',
                  onPress: opening(bar.label, monthWithin(month, period)),
                }))}
              />
            </>
          ) : null
        }
        renderItem={(vendor) => (
          <VendorTotal
            vendor={vendor}
            currency={baseCurrency}
            parts={monthsOf(vendor)}
            onPress={opening(vendor.vendorName, { vendorId: vendor.vendorId })}
          />
        )}
        empty={{ icon: ChartBar, title: 'No spend in these dates', message: 'Invoices count by their issue date.' }}
      />
    </PageFrame>
  );
}
