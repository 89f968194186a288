import type { Outline } from '../page.ts';
import { findAmounts, findDates, type Amount } from '../values/index.ts';
import { cellAbove, cellBefore, placeOf, type Cell, type Place, type Row, type Sheet } from './layout.ts';
import { COLUMN_HEADS, FIGURE_LABELS, INCLUDING } from './vocabulary.ts';

export type Role = (typeof FIGURE_LABELS)[number][0];

/** A number on the page, with what its label says it is. */
export interface Figure extends Amount, Place {
  cell: Cell;
  start: number;
  end: number;
  /** Alone in its cell but for other numbers or a unit, unlike a number inside a sentence. */
  standsAlone: boolean;
  label: string;
  role?: Role;
  /** The role comes from a heading above, not from the figure's own row. */
  headed: boolean;
  /** The first percentage of its row. */
  rate?: number;
}

export const MOST_RATES = 4;

export const isMoney = (figure: Amount): boolean => !figure.percent && (figure.decimals === 2 || figure.hasCurrency);
export const sameMoney = (a: number, b: number, slack = 0.005): boolean => Math.abs(a - b) < slack;
export const addUp = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Every choice from a list, the whole list first. */
export const subsets = <T>(list: T[]): T[][] =>
  list.reduce<T[][]>((all, each) => [...all.map((some) => [...some, each]), ...all], [[]]);

function roleOf(label: string): Role | undefined {
  const isSentence = (label.match(/[a-z]{2,}/g)?.length ?? 0) > 6;
  return isSentence ? undefined : FIGURE_LABELS.find(([, pattern]) => pattern.test(label))?.[0];
}

/** The rows of a tax table start with a code or a name, which is no label of their figures. */
function headsTaxTable({ rows }: Sheet, heading: Cell): boolean {
  const headings = rows[heading.row]?.cells.map(({ folded }) => folded) ?? [];
  const isOfItems = COLUMN_HEADS.some(
    ([role, pattern]) => (role === 'qty' || role === 'desc') && headings.some((text) => pattern.test(text)),
  );
  const roles = headings.map(roleOf);
  return !isOfItems && roles.includes('tax') && roles.includes('net');
}

/** The heading right above a figure, or that of its column in a tax table of several rates. */
function headingOf(sheet: Sheet, cell: Cell, box: Outline, rates = MOST_RATES): Cell | undefined {
  const above = cellAbove(sheet, cell, 3, box);
  if (!above || !/\d[.,]\d\d(?! ?%)/.test(above.text)) return above;
  const heading =
    rates > 1 && !/[a-z]{4}/.test(above.folded) ? headingOf(sheet, above, above.box, rates - 1) : undefined;
  const isRate = /\d ?%/.test(sheet.rows[cell.row]?.text ?? '');
  return heading && isRate && headsTaxTable(sheet, heading) ? heading : undefined;
}

function figuresOfRow(sheet: Sheet, row: Row): Figure[] {
  let label = '';
  const rate = findAmounts(row.text, sheet.decimalMark).find(({ percent }) => percent)?.value;
  return row.cells.flatMap((cell) => {
    const dates = findDates(cell.text);
    const amounts = findAmounts(cell.text, sheet.decimalMark).filter(({ start, end }) =>
      dates.every((date) => date.end <= start || date.start >= end),
    );
    const wordsOnly = amounts.reduceRight(
      (text, { start, end }) => text.slice(0, start) + text.slice(end),
      cell.folded,
    );
    const wordCount = wordsOnly.match(/[a-z]{2,}/g)?.length ?? 0;
    // A quantity with its unit, such as "14 pcs", may stand between a label and its figure.
    const isQuantity = wordCount === 1 && amounts[0]?.start === 0 && !amounts[0].percent;
    // The words in "4.00 by courier" only remark on the figure.
    const isRemark = amounts[0]?.start === 0 && isMoney(amounts[0]) && roleOf(label) !== undefined;
    if (wordCount > 0 && !isQuantity && !isRemark) label = cell.folded;

    return amounts.map((amount): Figure => {
      const lead = cell.folded.slice(0, amount.start);
      const hasLead = /[a-z]{2}/.test(lead);
      const earlier = cellBefore(sheet, cell)?.words.at(-1)?.text ?? '';
      const own = hasLead ? lead : label === cell.folded ? '' : label;
      const standsAlone = !hasLead && wordCount <= 1;
      const closesCell = amount.end >= cell.text.length - 1;
      const mayBeSummary = !amount.percent && (standsAlone || closesCell || isMoney(amount));
      const named = INCLUDING.test(`${earlier} ${lead}`) ? roleOf(cell.folded.slice(amount.end)) : undefined;
      const role = mayBeSummary ? (named === 'tax' ? named : roleOf(own)) : undefined;
      const place = placeOf(cell, amount.start, amount.end);
      const above = !role && standsAlone && isMoney(amount) ? headingOf(sheet, cell, place.box) : undefined;
      const heading =
        above && (!own || (roleOf(above.folded) === 'tax' && headsTaxTable(sheet, above))) ? above : undefined;
      const headedRole = heading && roleOf(heading.folded);
      return {
        ...amount,
        ...place,
        cell,
        standsAlone,
        rate,
        label: own || (headedRole && heading?.folded) || '',
        role: role ?? headedRole,
        headed: !role && Boolean(headedRole),
      };
    });
  });
}

/** The numbers of each row, left to right. */
export const findFigures = (sheet: Sheet): Figure[][] => sheet.rows.map((row) => figuresOfRow(sheet, row));
