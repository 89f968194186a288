import type { Forecast } from '@payables/domain';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { BalanceCurve, Button, Card, Copy, Loaded, Notice, type QueryState, Row, Section } from '@/components';
import { ageOf, verdictOf } from '../verdict';

export function NoAccount() {
  return (
    <Card variant="rows">
      <Row
        icon={Landmark}
        title="Add a bank account"
        note="Its balance shows whether there is enough for the next 13 weeks."
        onPress={() => router.push('/source-accounts?add=1')}
      />
    </Card>
  );
}

/** The forecast in brief, for the dashboard. */
export function ProjectedBalance({ query }: { query: QueryState<Forecast> }) {
  return (
    <Section
      title="Projected balance"
      action={<Button label="Forecast" variant="text" size="small" onPress={() => router.push('/forecast')} />}
    >
      <Loaded query={query}>
        {(forecast) =>
          forecast.balanceDate ? (
            <>
              <BalanceCurve {...forecast} />
              <Notice {...verdictOf(forecast, forecast.currency)} />
              <Copy variant="caption" muted>
                All accounts · bank balance {ageOf(forecast.balanceDate, forecast.today).words}
              </Copy>
            </>
          ) : (
            <NoAccount />
          )
        }
      </Loaded>
    </Section>
  );
}
