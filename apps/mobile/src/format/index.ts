import dayjs from 'dayjs';

// Building a NumberFormat is slow on Hermes, and lists ask for one on every row.
const moneyFormats = new Map<string, Intl.NumberFormat>();

export function formatAmount(amount: number, currency: string): string {
  // An editor shows its total while the currency code is still being typed.
  if (!/^[A-Za-z]{3}$/.test(currency)) return amount.toFixed(2);
  const format = moneyFormats.get(currency) ?? new Intl.NumberFormat(undefined, { style: 'currency', currency });
  moneyFormats.set(currency, format);
  return format.format(amount);
}

/** A unit price may be finer than the currency's minor unit, and rounding it would hide a difference. */
export const formatPrice = (price: number, currency: string) =>
  new Intl.NumberFormat(undefined, { style: 'currency', currency, maximumFractionDigits: 6 }).format(price);

/** A chart figure such as 4.5K. Hermes on iOS has no compact notation. */
export function formatShort(amount: number): string {
  const [unit, suffix] = Math.abs(amount) >= 999_950 ? [1e6, 'M'] : Math.abs(amount) >= 999.5 ? [1e3, 'K'] : [1, ''];
  return `${Number((amount / unit).toFixed(suffix ? 1 : 0))}${suffix}`;
}

export const formatDate = (date: string) => dayjs(date).format('MMM D, YYYY');
export const formatDay = (date: string) => dayjs(date).format('MMM D');
export const formatWeekday = (date: string) => dayjs(date).format('ddd');
export const formatPeriod = ({ from, to }: { from: string; to: string }) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
export const formatMonth = (month: string) => dayjs(month).format('MMM YYYY');
export const formatDateTime = (time: string) => dayjs(time).format('MMM D, YYYY, h:mm A');
export const formatCount = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function formatSince(time: string): string {
  const minutes = dayjs().diff(time, 'minute');
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${formatCount(Math.floor(minutes / 60), 'hour')} ago`;
  if (minutes < 7 * 24 * 60) return `${formatCount(Math.floor(minutes / (24 * 60)), 'day')} ago`;
  return formatDate(time);
}

/** Reads a typed number with a decimal point or comma. Blank is undefined; nonsense is NaN. */
export function parseTypedNumber(text: string): number | undefined {
  const bare = text.replace(/\s/g, '');
  if (bare === '') return undefined;
  if (/^-?[1-9]\d{0,2}(,\d{3})+\.\d*$|^-?\d{1,3}(,\d{3}){2,}$/.test(bare)) return Number(bare.replace(/,/g, ''));
  if (/^-?\d{1,3}(\.\d{3})+,\d*$/.test(bare)) return Number(bare.replace(/\./g, '').replace(',', '.'));
  return /^-?\d*[.,]?\d*$/.test(bare) ? Number(bare.replace(',', '.')) : NaN;
}
