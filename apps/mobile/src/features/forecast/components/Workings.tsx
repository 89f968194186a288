import { type Forecast, type Tile } from '@payables/domain';
import { router } from 'expo-router';
import { Card, Row, Section } from '@/components';
import { formatAmount, formatCount, formatDay } from '@/format';
import { openList } from '@/navigation';
import { ageOf } from '../verdict';

/** From the balance as entered to the balance in 13 weeks, each step opening its list. */
export function Workings({ forecast, balanceDate }: { forecast: Forecast; balanceDate: string }) {
  const { currency, today, balance, sent, received, whole } = forecast;
  const step = (title: string, sign: '+' | '−', noun: string, tile: Tile) => (
    <Row
      title={title}
      note={formatCount(tile.count, noun)}
      value={`${sign}${formatAmount(tile.amount, currency)}`}
      onPress={() => openList(title, tile)}
    />
  );
  return (
    <Section title="How it adds up">
      <Card variant="rows">
        <Row
          title={`Balance on ${formatDay(balanceDate)}`}
          note={`It is ${ageOf(balanceDate, today).words}. Tap to update.`}
          value={formatAmount(balance, currency)}
          onPress={() => router.push('/source-accounts')}
        />
        {sent.count > 0 && step('Paid since', '−', 'payment', sent)}
        {received.count > 0 && step('Expected in since', '+', 'inflow', received)}
        {step('Expected in', '+', 'inflow', whole.inflow)}
        {step('Going out', '−', 'item', whole.outflow)}
        <Row title={`Balance on ${formatDay(whole.to)}`} value={formatAmount(whole.closing, currency)} />
      </Card>
    </Section>
  );
}
