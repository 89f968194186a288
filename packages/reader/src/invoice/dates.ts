import {
  addDays,
  daysBetween,
  findDates,
  fold,
  hasUsAddress,
  orderOfCountry,
  provenOrder,
  type DateOrder,
  type FoundDate,
} from '../values/index.ts';
import { findLabelled, type ValueReader } from './labelled.ts';
import { cellAbove, cellBefore, isClear, placeOf, type Place, type Sheet } from './layout.ts';
import type { Finding, InvoiceContext } from './types.ts';
import { DATE_LABELS, PAYMENT_DAYS } from './vocabulary.ts';

interface PlacedDate {
  value: FoundDate;
  place: Place;
  trusted: boolean;
}

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const USUAL_TERMS = [7, 10, 14, 15, 21, 30, 45, 60, 90];

const readDate: ValueReader<FoundDate> = (text) => {
  const [date] = findDates(text);
  const lead = fold(text.slice(0, date?.start));
  const leadsStraightIn = /^[^a-z\d]*(?:[a-z]{2,3}|[a-z]+day)?[^a-z\d]*$/.test(lead) && !DATE_LABELS.due.test(lead);
  return date && leadsStraightIn ? { value: date, start: date.start, end: date.end } : undefined;
};

const samePlace = (a: Place, b?: Place) => a.page === b?.page && a.box.x === b.box.x && a.box.y === b.box.y;

function firstOf(found: { value: FoundDate; place: Place }[]): PlacedDate | undefined {
  const [first] = found;
  return first && { ...first, trusted: found.every(({ value }) => value.dayFirst === first.value.dayFirst) };
}

/** The first date that nothing marks as the date of an order, a delivery or a period. The only date is trusted. */
function findUnlabelled(sheet: Sheet, due?: PlacedDate): PlacedDate | undefined {
  const all = sheet.cells.flatMap((cell) => {
    const neighbours = [cell, cellBefore(sheet, cell) ?? cellAbove(sheet, cell)].map((near) => near?.folded).join(' ');
    const isOther = DATE_LABELS.other.test(neighbours);
    return findDates(cell.text).map((value) => ({ value, place: placeOf(cell, value.start, value.end), isOther }));
  });
  const free = all.filter(({ place }) => !samePlace(place, due?.place));
  const best = free.find(({ isOther }) => !isOther) ?? free[0];
  const isOnly = free.every(({ value }) => value.dayFirst === best?.value.dayFirst);
  // On a scan, the right date may be the one that was not read.
  return best && { ...best, trusted: isOnly && !best.isOther && !sheet.scanned };
}

/** "Please pay by …". Of several deadlines the earlier ones earn a discount, and the last is the due date. */
function findDeadline(sheet: Sheet): PlacedDate | undefined {
  const deadlines = sheet.cells.flatMap((cell) => {
    const sentence = `${cellAbove(sheet, cell, 1.8)?.folded ?? ''} ${cell.folded}`;
    if (!DATE_LABELS.payment.test(sentence)) return [];
    return findDates(cell.text)
      .filter(({ start }) => DATE_LABELS.deadline.test(sentence.slice(0, sentence.length - cell.folded.length + start)))
      .map((value) => ({ value, place: placeOf(cell, value.start, value.end), trusted: false }));
  });
  return deadlines.toSorted((a, b) => a.value.dayFirst.localeCompare(b.value.dayFirst)).at(-1);
}

/** The days allowed for payment. Days that earn an early-payment discount are not the term. */
function paymentDays(sheet: Sheet): number | undefined {
  const text = fold(sheet.text);
  const match = PAYMENT_DAYS.exec(text);
  if (!match || /^\w*\W*\d+ ?%/.test(text.slice(match.index + match[0].length))) return undefined;
  return Number(match.slice(1).find(Boolean));
}

function settleOrder(
  sheet: Sheet,
  context: InvoiceContext,
  issue?: FoundDate,
  due?: FoundDate,
): { order: DateOrder; sure: boolean } {
  const proven =
    provenOrder([issue ?? [], due ?? []].flat()) ?? provenOrder(sheet.cells.flatMap((cell) => findDates(cell.text)));
  if (proven) return { order: proven, sure: true };

  const only = (fits: (order: DateOrder) => boolean) =>
    ORDERS.filter(fits).length === 1 ? ORDERS.find(fits) : undefined;
  const term = (order: DateOrder) => (issue && due ? daysBetween(issue[order], due[order]) : NaN);
  const byTerms = only((order) => term(order) === paymentDays(sheet));
  if (byTerms) return { order: byTerms, sure: true };

  const isDayFirstLanguage =
    /rechnung|\bfactu(?:re|ra|ur)|fattura/i.test(sheet.text) && !/invoice|\$/i.test(sheet.text);
  const isDotted = /(?<![\d.])\d\d?\.\d\d\.20\d\d/.test(sheet.text);
  const isContinental = isDayFirstLanguage || isDotted || sheet.decimalMark === ',' || /[€£]/.test(sheet.text);
  const byPlace = isContinental
    ? 'dayFirst'
    : hasUsAddress(sheet.text)
      ? 'monthFirst'
      : /\b(?:VAT|GST)/.test(sheet.text)
        ? 'dayFirst'
        : undefined;
  const byUsualTerms = only((order) => USUAL_TERMS.includes(term(order)));
  const likely =
    only((order) => term(order) >= 0) ?? byUsualTerms ?? only((order) => !issue || issue[order] <= context.today);
  const order = likely ?? byPlace ?? orderOfCountry(context.country);
  return { order, sure: order === byPlace && (isDayFirstLanguage || order === byUsualTerms) };
}

export function readDates(
  sheet: Sheet,
  context: InvoiceContext,
): { issueDate?: Finding<string>; dueDate?: Finding<string> } {
  const stated = findLabelled(sheet, DATE_LABELS.due, readDate);
  const isDiscounted = stated.some(({ label }) => /skonto|discount|escompte|\d ?%/.test(label.folded));
  const due = isDiscounted ? (findDeadline(sheet) ?? firstOf(stated)) : (firstOf(stated) ?? findDeadline(sheet));
  const labelled = (label: RegExp) =>
    findLabelled(sheet, label, readDate).filter(({ place }) => !samePlace(place, due?.place));
  const bare = labelled(DATE_LABELS.bare);
  const issue =
    firstOf(labelled(DATE_LABELS.issue)) ??
    firstOf(labelled(DATE_LABELS.titled)) ??
    firstOf(bare.filter(({ position }) => position !== 'below')) ??
    findUnlabelled(sheet, due);

  const { order, sure } = settleOrder(sheet, context, issue?.value, due?.value);
  const inSequence =
    !issue ||
    !due ||
    (issue.value[order] <= due.value[order] && daysBetween(issue.value[order], due.value[order]) < 200);
  const finding = (date?: PlacedDate): Finding<string> | undefined =>
    date && {
      value: date.value[order],
      place: date.place,
      sure:
        date.trusted &&
        inSequence &&
        isClear(sheet, date.place) &&
        (sure || date.value.dayFirst === date.value.monthFirst),
    };

  const issueDate = finding(issue);
  const days = paymentDays(sheet);
  const byTerms = issueDate && days ? { value: addDays(issueDate.value, days), sure: false } : undefined;
  return { issueDate, dueDate: finding(due) ?? byTerms };
}
