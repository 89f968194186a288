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

/** The soonest shortfall, of all accounts together or of any one, or else that there is enough, if the balance is fresh. */
export function cashNewsOf(forecast: Forecast) {
  if (!forecast.balanceDate) return undefined;
  const whole = { ...forecast, id: undefined, name: 'Cash' };
  const [short] = [whole, ...forecast.accounts]
    .flatMap(({ firstUnder, ...view }) => (firstUnder ? [{ ...view, firstUnder }] : []))
    .sort((a, b) => a.firstUnder.localeCompare(b.firstUnder));
  const { id: accountId, lowest, currency } = short ?? whole;
  const low = formatAmount(lowest.amount, currency);
  if (!short) {
    const age = ageOf(forecast.balanceDate, forecast.today);
    if (age.isStale)
      return { accountId, tone: 'waiting' as const, title: 'Update the bank balance', note: `It is ${age.words}` };
    const note = `Lowest ${low} on ${formatDay(lowest.day)}`;
    return { accountId, note, tone: 'good' as const, title: 'Enough cash for 13 weeks' };
  }
  const [runs, floor] = short.minimum ? ['low', 'the minimum'] : ['out', 'zero'];
  const title = `${short.name} runs ${runs} on ${formatDay(short.firstUnder)}`;
  return { accountId, title, tone: 'bad' as const, note: `Under ${floor}, down to ${low}` };
}

export function ageOf(balanceDate: Day, today: Day) {
  const days = daysBetween(balanceDate, today);
  return { isStale: days > FRESH_DAYS, words: days > 0 ? `${formatCount(days, 'day')} old` : 'from today' };
}
