import { isClear, placeOf, type Row, type Sheet } from '../invoice/layout.ts';
import type { Finding } from '../invoice/types.ts';
import { daysBetween, findDates, fold, hasUsAddress, orderOfCountry, provenOrder } from '../values/index.ts';
import type { ReceiptContext } from './index.ts';

const OTHER_OCCASION = /expir|valid|until|before|return|since|gultig|jusqu|hasta/;
/** A misread digit of the year gives a valid date, so an old one is sure only if printed twice, or clearly and in full. */
const RECENT_DAYS = 180;
const OLDEST_DAYS = 25 * 365;

/** For want of a plain date: one with no marks between its parts, or with a colon before it that was read as a digit. */
const loosen = (text: string) =>
  text
    .replace(/(?<!\d)(20\d\d)([01]\d)([0-3]\d)(?!\d)/, '$1-$2-$3')
    .replace(/(?<!\d)\d(?=\d\d[/.-]\d\d[/.-]20\d\d)/, '');

/** A date may be spread over several cells of its row. */
function placeIn(row: Row) {
  const cell = row.cells.find(({ text }) => findDates(text).length > 0);
  const [date] = findDates(cell?.text ?? '');
  return cell && date ? placeOf(cell, date.start, date.end) : row;
}

/** The day of the sale: the date that stands by a time or a label, or is printed most often. */
export function readDate(
  sheet: Sheet,
  { country, today }: ReceiptContext,
  currency?: string,
): Finding<string> | undefined {
  const datesIn = (read: (text: string) => string) =>
    sheet.rows.flatMap((row) => findDates(read(row.text)).map((date) => ({ date, row })));
  const plain = datesIn((text) => text);
  const printed = plain.length > 0 ? plain : datesIn(loosen);
  const proven = provenOrder(printed.map(({ date }) => date));
  const local = hasUsAddress(sheet.text)
    ? 'monthFirst'
    : sheet.decimalMark === ',' || /\bVAT\b/.test(sheet.text) || (currency && !['USD', 'CAD'].includes(currency))
      ? 'dayFirst'
      : undefined;
  const home = orderOfCountry(country);
  const isPast = (day: string) => daysBetween(day, today) >= -1 && daysBetween(day, today) < OLDEST_DAYS;

  const candidates = printed.flatMap(({ date, row }) => {
    const value = [date[proven ?? local ?? home], date.dayFirst, date.monthFirst].find(isPast);
    if (!value) return [];
    const text = fold(row.text);
    const weight =
      1 + Number(/\d:\d\d/.test(text)) + Number(/dat[eau]|fecha/.test(text)) - 3 * Number(OTHER_OCCASION.test(text));
    const settled = date.dayFirst === date.monthFirst || proven !== undefined || local === home;
    return [{ value, weight, settled, hasFullYear: text.includes(value.slice(0, 4)), place: placeIn(row) }];
  });
  const support = (value: string) =>
    candidates.reduce((sum, other) => sum + (other.value === value ? other.weight : 0), 0);
  const [best] = candidates.toSorted((a, b) => support(b.value) - support(a.value));
  if (!best) return undefined;
  const unopposed = candidates.every(({ value, weight }) => value === best.value || weight < 0);
  const isLikely =
    daysBetween(best.value, today) <= RECENT_DAYS ||
    (best.hasFullYear && isClear(sheet, best.place)) ||
    candidates.filter(({ value }) => value === best.value).length > 1;
  return { value: best.value, sure: plain.length > 0 && best.settled && unopposed && isLikely, place: best.place };
}
