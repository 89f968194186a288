import { CURRENCIES, minorDigits } from '@payables/domain';
import dayjs from 'dayjs';
import { formatNumber } from './numbers';

export { decimalMark, formatNumber, parseTypedNumber } from './numbers';

export const currencyChoices = CURRENCIES.map((code) => ({ value: code, label: code }));

// Building a NumberFormat is slow on Hermes, and lists ask for one on every row.
const moneyFormats = new Map<string, Intl.NumberFormat>();

function formatMoney(figure: number, currency: string, mostDigits = minorDigits(currency)): string {
  // An editor shows its total while the currency code is still being typed.
  if (!/^[A-Za-z]{3}$/.test(currency)) return figure.toFixed(2);
  const key = currency + mostDigits;
  // Left to itself, Intl would round away the minor unit of some currencies, such as the Iraqi dinar.
  const digits = { minimumFractionDigits: minorDigits(currency), maximumFractionDigits: mostDigits };
  const format = moneyFormats.get(key) ?? new Intl.NumberFormat(undefined, { style: 'currency', currency, ...digits });
  moneyFormats.set(key, format);
  return format.format(figure);
}

export const formatAmount = (amount: number, currency: string) => formatMoney(amount, currency);

/** A unit price may be finer than the currency's minor unit, and rounding it would hide a difference. */
export const formatPrice = (price: number, currency: string) => formatMoney(price, currency, 6);

const plainFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 10 });

/** A quantity or a rate. */
export const formatQty = (qty: number) => plainFormat.format(qty);

const UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

/** A chart figure such as 4.5K. Hermes on iOS has no compact notation. */
export function formatShort(amount: number): string {
  const [unit, suffix] = UNITS.find(([unit]) => Math.abs(amount) >= unit * 0.9995) ?? [1, ''];
  return `${formatNumber(Number((amount / unit).toFixed(suffix ? 1 : 0)))}${suffix}`;
}

const LONGEST_BRIEF = 11;

/** For a place with no room to wrap: exact up to about a million, and short beyond. */
export function formatBrief(amount: number, currency: string): string {
  const exact = formatAmount(amount, currency);
  return exact.length > LONGEST_BRIEF ? formatShort(amount) : exact;
}

/** Writes a calendar date, or an instant as this device's clock shows it, in the user's locale. */
function dateFormat(parts: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (text: string) => {
    const shown = dayjs(text);
    if (!shown.isValid()) return text;
    // A formatter keeps the zone that it was built in, which would shift every date once the phone has travelled.
    format ??= new Intl.DateTimeFormat(undefined, { ...parts, timeZone: 'UTC' });
    return format.format(Date.UTC(shown.year(), shown.month(), shown.date(), shown.hour(), shown.minute()));
  };
}

const DAY = { month: 'short', day: 'numeric' } as const;

export const formatFullDate = dateFormat({ ...DAY, year: 'numeric' });
export const formatDay = dateFormat(DAY);
export const formatWeekday = dateFormat({ weekday: 'short' });
export const formatPeriod = ({ from, to }: { from: string; to: string }) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
export const formatMonth = dateFormat({ month: 'short', year: 'numeric' });
export const formatDateTime = dateFormat({ ...DAY, year: 'numeric', hour: 'numeric', minute: '2-digit' });
export const formatCount = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function formatSince(time: string): string {
  const minutes = dayjs().diff(time, 'minute');
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${formatCount(Math.floor(minutes / 60), 'hour')} ago`;
  if (minutes < 7 * 24 * 60) return `${formatCount(Math.floor(minutes / (24 * 60)), 'day')} ago`;
  return formatFullDate(time);
}
