import type { Forecast } from '@payables/domain';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { BalanceCurve, Button, Card, Chips, HeroFigure, Loaded, Notice, PageFrame, Row, Section } from '@/components';
import { formatAmount, formatCount, formatDay } from '@/format';
import { openList } from '@/navigation';
import { Inflows } from '../components/Inflows';
import { MinimumSheet } from '../components/MinimumSheet';
import { NoAccount } from '../components/ProjectedBalance';
import { Weeks } from '../components/Weeks';
import { Workings } from '../components/Workings';
import { useForecast } from '../hooks/useForecast';
import { ageOf, verdictOf } from '../verdict';

type Screen = ReturnType<typeof useForecast>;

export function ForecastScreen() {
  const screen = useForecast();
  const { query, accountId, accountChoices } = screen;
  return (
    <PageFrame
      title="Cash flow"
      onRefresh={query.refetch}
      header={
        accountChoices.length > 0 && (
          <Chips label="Account" options={accountChoices} value={accountId} onChange={screen.chooseAccount} />
        )
      }
      footer={!!query.data?.balanceDate && <Button label="Plan pay dates" size="footer" onPress={screen.openPlan} />}
    >
      <Loaded query={query}>
        {(forecast) =>
          forecast.balanceDate ? (
            <WithBalance forecast={forecast} balanceDate={forecast.balanceDate} screen={screen} />
          ) : (
            <>
              <HeroFigure
                label="Going out in 13 weeks"
                figure={formatAmount(forecast.whole.outflow.amount, forecast.currency)}
                caption={formatCount(forecast.whole.outflow.count, 'item')}
                onPress={() => openList('Going out', forecast.whole.outflow)}
              />
              <NoAccount />
              <Weeks forecast={forecast} />
            </>
          )
        }
      </Loaded>
    </PageFrame>
  );
}

function WithBalance({ forecast, balanceDate, screen }: { forecast: Forecast; balanceDate: string; screen: Screen }) {
  const { currency, today, lowest, minimum, firstUnder, accounts } = forecast;
  const { accountId } = screen;
  const age = ageOf(balanceDate, today);
  return (
    <>
      <HeroFigure
        label="Lowest point in 13 weeks"
        figure={formatAmount(lowest.amount, currency)}
        caption={`On ${formatDay(lowest.day)} · bank balance ${age.words}`}
        tone={firstUnder ? 'bad' : undefined}
        onPress={() => openList(`Going out by ${formatDay(lowest.day)}`, forecast.untilLowest)}
      />
      <BalanceCurve key={accountId} {...forecast} height={200} opensOn="today" />
      <Notice {...verdictOf(forecast, currency)} />
      {age.isStale && (
        <Notice tone="waiting" message={`This starts from a balance that is ${age.words}.`}>
          <Button
            label="Update balance"
            variant="outlined"
            size="small"
            onPress={() => router.push('/source-accounts')}
          />
        </Notice>
      )}
      <Card variant="rows">
        <Row
          icon={ShieldAlert}
          tone="neutral"
          title="Minimum balance"
          value={minimum === null ? 'Not set' : formatAmount(minimum, currency)}
          onPress={() => screen.setSettingMinimum(true)}
        />
      </Card>
      <Weeks forecast={forecast} />
      <Workings forecast={forecast} balanceDate={balanceDate} />
      <Inflows inflows={screen.inflows} accountId={accountId} />
      {!accountId && accounts.length > 1 && (
        <Section title="Lowest point of each account">
          <Card variant="rows">
            {accounts.map((account) => (
              <Row
                key={account.id}
                icon={Landmark}
                tone={account.firstUnder ? 'bad' : 'good'}
                title={account.name}
                note={`${verdictOf(account, account.currency).message}.${rateNote(account, currency)}`}
                value={formatAmount(account.lowest.amount, account.currency)}
                onPress={() => screen.chooseAccount(account.id)}
              />
            ))}
          </Card>
        </Section>
      )}
      {screen.isSettingMinimum && (
        <MinimumSheet forecast={forecast} accountId={accountId} onClose={() => screen.setSettingMinimum(false)} />
      )}
    </>
  );
}

function rateNote({ rate, currency }: Forecast['accounts'][number], baseCurrency: string) {
  if (currency === baseCurrency) return '';
  return rate
    ? ` In the total at ${rate}, the last approved rate.`
    : ` Left out of the total until something in ${currency} is approved with a rate.`;
}
