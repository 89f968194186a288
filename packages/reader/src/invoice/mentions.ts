import type { Outline } from '../page.ts';
import { findDates, provenOrder, type DateOrder } from '../values/index.ts';
import { isMoney, type Figure } from './figures.ts';
import { cellAbove, cellBefore, placeOf, shareOf, type Cell, type Sheet } from './layout.ts';

/** A value printed outside the item table. A correction is learnt as the mention that held the right one. */
export interface Mention {
  type: 'reference' | 'date' | 'amount';
  /** A date is read day first here. */
  value: string;
  /** A date's other reading, where the document does not settle the order. */
  monthFirst?: string;
  /** The letters of the words before it on its line, and of those above it. */
  label: string;
  heading: string;
  /** Counted from 1. */
  page: number;
  /** In fractions of the page. */
  box: Outline;
}

const MOST_MENTIONS = 400;
const LABEL_LETTERS = 24;
const REFERENCE = /(?:\b[A-Z]{2,4} (?=\d{3}))?[A-Za-z\d][\w/.-]*[A-Za-z\d]/g;

const lettersOf = (folded = '') => folded.replace(/[^a-z]/g, '').slice(-LABEL_LETTERS);

function mentionsIn(sheet: Sheet, cell: Cell, figures: Figure[], order?: DateOrder): Mention[] {
  const before = cellBefore(sheet, cell);
  const isLabel = before && findDates(before.text).length === 0;
  const at = (start: number, end: number) => {
    const place = placeOf(cell, start, end);
    return {
      // Other values are left out of a label, since they change from one invoice to the next.
      label: lettersOf(cell.folded.slice(0, start).replace(/\S*\d\S*/g, '')) || lettersOf(isLabel ? before.folded : ''),
      heading: lettersOf(cellAbove(sheet, cell, 3, place.box)?.folded),
      page: cell.page + 1,
      box: shareOf(sheet, place),
    };
  };
  const dates = findDates(cell.text);
  const amounts = figures.filter((figure) => figure.cell === cell && (isMoney(figure) || figure.standsAlone));
  const taken = [...dates, ...amounts.filter(isMoney)];
  const references = [...cell.text.matchAll(REFERENCE)].filter(
    ({ 0: text, index }) =>
      /\d/.test(text) && taken.every(({ start, end }) => end <= index || start >= index + text.length),
  );
  return [
    ...dates.map((date): Mention => ({
      type: 'date',
      value: date[order ?? 'dayFirst'],
      monthFirst: order || date.dayFirst === date.monthFirst ? undefined : date.monthFirst,
      ...at(date.start, date.end),
    })),
    ...amounts.map(({ value, start, end }): Mention => ({
      type: 'amount',
      value: String(Math.abs(value)),
      ...at(start, end),
    })),
    ...references.map(({ 0: value, index }): Mention => ({
      type: 'reference',
      value,
      ...at(index, index + value.length),
    })),
  ];
}

export function findMentions(sheet: Sheet, figures: Figure[][], itemRows: Set<number>): Mention[] {
  const order = provenOrder(sheet.cells.flatMap(({ text }) => findDates(text)));
  const all = sheet.cells
    .filter(({ row }) => !itemRows.has(row))
    .flatMap((cell) => mentionsIn(sheet, cell, figures[cell.row] ?? [], order));
  // Facts stand at the start of a long document, and sums at its end.
  return all.filter((_, index) => index < MOST_MENTIONS / 2 || index >= all.length - MOST_MENTIONS / 2);
}
