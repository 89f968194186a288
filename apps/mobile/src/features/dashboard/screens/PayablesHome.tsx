import { HORIZONS } from '@payables/domain';
import Camera from 'lucide-react-native/icons/camera';
import { Fab, Loaded, Page, Segments, type PageProps } from '@/components';
import { DueChart } from '../components/DueChart';
import { DueHero } from '../components/DueHero';
import { FirstSteps } from '../components/FirstSteps';
import { HorizonTotals } from '../components/HorizonTotals';
import { Tiles } from '../components/Tiles';
import { usePayablesHome } from '../hooks/usePayablesHome';

const horizons = HORIZONS.map((days) => ({ value: days, label: `${days} days` }));

export function PayablesHome(top: Pick<PageProps, 'title' | 'actions'>) {
  const home = usePayablesHome();
  return (
    <Page
      {...top}
      nav="tab"
      onRefresh={home.query.refetch}
      fab={<Fab icon={Camera} label="Capture invoice" onPress={home.captureInvoice} />}
    >
      <Loaded query={home.query}>
        {(figures) => (
          <>
            <DueHero figures={figures} horizon={home.horizon} onOpen={home.openList} />
            {figures.started.invoices ? (
              <>
                <Segments label="Period" options={horizons} value={home.horizon} onChange={home.setHorizon} />
                <DueChart key={home.horizon} figures={figures} onOpen={home.openList} />
              </>
            ) : (
              <FirstSteps started={figures.started} mayInvite={home.mayInvite} />
            )}
            <Tiles figures={figures} onOpen={home.openList} onOpenWaiting={home.openWaiting} />
            {figures.started.invoices && <HorizonTotals figures={figures} onOpen={home.openList} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
