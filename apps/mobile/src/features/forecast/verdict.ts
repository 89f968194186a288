import { type Day, daysBetween, type Forecast, type Outlook } from '@payables/domain';
import { formatAmount, formatCount, formatDay } from '@/format';

const FRESH_DAYS = 7;

const floorOf = ({ minimum }: Outlook, currency: string) =>
  minimum === null ? 'zero' : `the ${formatAmount(minimum, currency)} minimum`;

/** Whether there is enough, in a sentence. */
export const verdictOf = (outlook: Outlook, currency: string) =>
  outlook.firstUnder
    ? { tone: 'bad' as const, message: `Falls under ${floorOf(outlook, currency)} on ${formatDay(outlook.firstUnder)}` }
    : { tone: 'good' as const, message: `Stays above ${floorOf(outlook, currency)} for 13 weeks` };

/** The soonest shortfall, of all accounts together or of any one. */
export function shortfallOf(forecast: Forecast) {
  if (!forecast.balanceDate) return undefined;
  const [first] = [{ ...forecast, id: undefined, name: 'Cash' }, ...forecast.accounts]
    .flatMap(({ firstUnder, ...view }) => (firstUnder ? [{ ...view, firstUnder }] : []))
    .sort((a, b) => a.firstUnder.localeCompare(b.firstUnder));
  return (
    first && {
      accountId: first.id,
      title: `${first.name} falls under ${first.minimum === null ? 'zero' : 'the minimum'} on ${formatDay(first.firstUnder)}`,
      note: `Lowest ${formatAmount(first.lowest.amount, first.currency)}. See what to move.`,
    }
  );
}

export function ageOf(balanceDate: Day, today: Day) {
  const days = daysBetween(balanceDate, today);
  return { isStale: days > FRESH_DAYS, words: days > 0 ? `${formatCount(days, 'day')} old` : 'from today' };
}
