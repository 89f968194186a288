import Camera from 'lucide-react-native/icons/camera';
import { Card, Fab, Loaded, PageFrame, Row, Section, type PageFrameProps } from '@/components';
import { ProjectedBalance } from '@/features/forecast';
import { SendingPausedNotice } from '@/features/restore-review';
import { DueChart } from '../components/DueChart';
import { DueHero } from '../components/DueHero';
import { FirstSteps } from '../components/FirstSteps';
import { HorizonTotals } from '../components/HorizonTotals';
import { ReadyToPay } from '../components/ReadyToPay';
import { Tiles } from '../components/Tiles';
import { UrgentRow } from '../components/UrgentRow';
import { usePayablesHome } from '../hooks/usePayablesHome';

export function PayablesHome(top: Pick<PageFrameProps, 'title' | 'actions'>) {
  const home = usePayablesHome();
  return (
    <PageFrame
      {...top}
      nav="tab"
      onRefresh={home.refresh}
      fab={<Fab icon={Camera} label="Capture invoice" onPress={home.captureInvoice} />}
    >
      <SendingPausedNotice />
      <Loaded query={home.query}>
        {(figures) => (
          <>
            <DueHero figures={figures} />
            {(home.urgent.length > 0 || home.paysBills) && (
              <Card variant="rows">
                {home.paysBills && <ReadyToPay figures={figures} />}
                {home.urgent.map((concern) => (
                  <UrgentRow key={concern.title} concern={concern} />
                ))}
              </Card>
            )}
            {home.decidesFirst && <Tiles figures={figures} />}
            {figures.started.invoices ? (
              <>
                <HorizonTotals figures={figures} horizon={home.horizon} onChange={home.setHorizon} />
                <DueChart figures={figures} />
              </>
            ) : (
              <FirstSteps started={figures.started} mayInvite={home.mayInvite} />
            )}
            {!home.decidesFirst && <Tiles figures={figures} />}
            {home.concerns.length > 0 && (
              <Section title="Needs attention">
                <Card variant="rows">
                  {home.concerns.map((concern) => (
                    <Row key={concern.title} {...concern} />
                  ))}
                </Card>
              </Section>
            )}
            {home.forecast && figures.started.invoices && <ProjectedBalance query={home.forecast} />}
          </>
        )}
      </Loaded>
    </PageFrame>
  );
}
