import { fold } from './text.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A printed date with both of its readings as ISO dates. They are equal where only one is possible. */
export interface FoundDate extends Record<DateOrder, string> {
  start: number;
  end: number;
  /** The order that this date proves for its document, such as day first by 26/02/2019. */
  proves?: DateOrder;
}

const MONTHS = [
  'january jan januar janner janvier janv enero ene januari gennaio gen',
  'february feb februar fevrier fevr fev febrero februari febbraio',
  'march mar marz maerz mrz mars marzo maart mrt',
  'april apr avril avr abril abr aprile',
  'may mai mayo mei maggio mag',
  'june jun juni juin junio giugno giu',
  'july jul juli juillet juil julio luglio lug',
  'august aug aout agosto ago augustus',
  'september sept sep septembre septiembre settembre set',
  'october oct oktober okt octobre octubre ottobre ott',
  'november nov novembre noviembre',
  'december dec dezember dez decembre diciembre dicembre dic',
].map((names) => names.split(' '));

const MONTH_NAMES = MONTHS.flat()
  .sort((a, b) => b.length - a.length)
  .join('|');
const MONTH = `(?<month>${MONTH_NAMES})`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er|°)?`;
// OCR often joins the time to the year, so a year may be followed by digits only if they are a time.
const YEAR = String.raw`(?<year>(?:19|20)\d{2}|\d{2}(?![:.,]\d))(?=\D|$|\d{1,2}:\d{2})`;
const GAP = "[ .,/'-]{0,3}";

const SPELLED = [
  String.raw`(?<!\d)(?<year>(?:19|20)\d{2})(?<mark>[-/.])(?<month>\d{1,2})\k<mark>(?<day>\d{1,2})(?=\D|$|\d{1,2}:\d{2})`,
  String.raw`(?<!\d)${DAY}${GAP}(?:de ?|of )?${MONTH}${GAP}(?:del? ?)?${YEAR}`,
  // "Wall plug 1.00" and "Set 2.50" are goods with their prices.
  String.raw`${MONTH}${GAP}(?!(?<= )\d\d?[.,]\d\d(?!\d| \d\d?:))${DAY}(?:[ .,/'-]{1,3}|(?=20\d\d))${YEAR}`,
].map((source) => new RegExp(source, 'g'));
const NUMERIC = new RegExp(
  String.raw`(?<!\d|\d[-/.])(?<first>\d{1,2}) ?(?<mark>[-/.]) ?(?<second>\d{1,2}) ?\k<mark> ?${YEAR}(?![-/]\d{3})`,
  'g',
);

function toIso(year: string, month: number, day: number): string | undefined {
  const fullYear = year.length === 4 ? Number(year) : Number(year) + (Number(year) < 70 ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.toISOString().slice(0, 10) : undefined;
}

/** Every date of a text, in reading order. */
export function findDates(text: string): FoundDate[] {
  const folded = fold(text);
  const found: FoundDate[] = [];
  const add = (match: RegExpExecArray, date: Omit<FoundDate, 'start' | 'end'>) => {
    const [start, end] = [match.index, match.index + match[0].length];
    if (found.every((other) => other.end <= start || other.start >= end)) found.push({ ...date, start, end });
  };

  for (const match of SPELLED.flatMap((pattern) => [...folded.matchAll(pattern)])) {
    const { year = '', month = '', day } = match.groups ?? {};
    const iso = toIso(year, Number(month) || MONTHS.findIndex((names) => names.includes(month)) + 1, Number(day));
    if (iso) add(match, { dayFirst: iso, monthFirst: iso });
  }
  for (const match of folded.matchAll(NUMERIC)) {
    const { year = '', first, second } = match.groups ?? {};
    const dayFirst = toIso(year, Number(second), Number(first));
    const monthFirst = toIso(year, Number(first), Number(second));
    if (dayFirst && monthFirst) add(match, { dayFirst, monthFirst });
    else if (dayFirst) add(match, { dayFirst, monthFirst: dayFirst, proves: 'dayFirst' });
    else if (monthFirst) add(match, { dayFirst: monthFirst, monthFirst, proves: 'monthFirst' });
  }
  return found.sort((a, b) => a.start - b.start);
}

const DATE_REMAINS = new RegExp(
  String.raw`(?<![a-z])(?:${MONTH_NAMES})(?![a-z]).{0,3}\d|(?<![\d-])\d{1,4}[/-](?:19|20)\d\d(?![\d/-])|\d\d/\d\d.?\d\d|[a-z] \d\d?, ?20\d\d`,
);

const DATE_PART = new RegExp(String.raw`^(?:\d\d?\.? (?:${MONTH_NAMES})\W?|(?:${MONTH_NAMES})\W? \d[\d,]*)$`);

/** Whether two words belong to one date whose month is spelt out. */
export const isPartOfDate = (pair: string): boolean => DATE_PART.test(fold(pair));

/** Whether a text holds a date, or what OCR may have left of one. */
export const mayBeDate = (text: string): boolean => DATE_REMAINS.test(fold(text));

/** The order that a document's dates prove, unless they prove none or contradict each other. */
export function provenOrder(dates: FoundDate[]): DateOrder | undefined {
  const orders = new Set(dates.flatMap((date) => date.proves ?? []));
  return orders.size === 1 ? [...orders][0] : undefined;
}

export const orderOfCountry = (country: string): DateOrder => (country === 'US' ? 'monthFirst' : 'dayFirst');

const DAY_MS = 86_400_000;

export const daysBetween = (from: string, to: string): number =>
  Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
