import { AGE_LABELS, AGES, type Aging, type OpenItemsFilter } from '@payables/domain';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { PageFrame, PagedList } from '@/components';
import { useMe } from '@/data';
import { useAgingQuery } from '@/data/endpoints/reports';
import { AsOfChoice } from '../components/DateChoice';
import { ExportButton } from '../components/ExportButton';
import { FigureBar } from '../components/FigureBar';
import { ShareBars } from '../components/ShareBars';
import { VendorTotal } from '../components/VendorTotal';
import { useAsOf } from '../hooks/useReportDates';
import { AGE_TONES } from '../wording';

const bandsOf = ({ ages }: Pick<Aging, 'ages'>) =>
  AGES.map((age) => ({ age, label: AGE_LABELS[age], amount: ages[age], tone: AGE_TONES[age] }));

export function AgingScreen() {
  const asOf = useAsOf();
  const { baseCurrency } = useMe().company;
  const { currentData: aging, error, refetch } = useAgingQuery({ asOf });
  const opening = (title: string, filter: OpenItemsFilter) => () =>
    router.push({ pathname: '/report/open-items', params: { title, asOf, ...filter } });
  return (
    <PageFrame
      title="Aged payables"
      scroll={false}
      header={<AsOfChoice asOf={asOf} />}
      actions={<ExportButton name="aging" filter={{ asOf }} />}
    >
      <PagedList
        query={{ data: aging?.vendors, error, refetch }}
        keyOf={({ vendorId }) => vendorId}
        header={
          aging?.vendors.length ? (
            <>
              <FigureBar label="Owed" of={aging} />
              <ShareBars
                currency={baseCurrency}
                bars={bandsOf(aging).map(({ age, ...band }) => ({
                  ...band,
                  onPress: opening(band.label, { age }),
                }))}
              />
            </>
          ) : null
        }
        renderItem={(vendor) => (
          <VendorTotal
            vendor={vendor}
            currency={baseCurrency}
            parts={bandsOf(vendor).filter(({ amount }) => amount !== 0)}
            onPress={opening(vendor.vendorName, { vendorId: vendor.vendorId })}
          />
        )}
        empty={{
          icon: CheckCheck,
          title: 'Nothing owed on this date',
          message: 'An invoice counts from the day it is submitted until the day it is paid.',
        }}
      />
    </PageFrame>
  );
}
