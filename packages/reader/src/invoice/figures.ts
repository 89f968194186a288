import { findAmounts, findDates, type Amount } from '../values/index.ts';
import { cellAbove, placeOf, type Cell, type Place, type Row, type Sheet } from './layout.ts';
import { COLUMN_HEADS, FIGURE_LABELS } from './vocabulary.ts';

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
}

export const isMoney = (figure: Amount): boolean => !figure.percent && (figure.decimals === 2 || figure.hasCurrency);
export const sameMoney = (a: number, b: number, slack = 0.005): boolean => Math.abs(a - b) < slack;
export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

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
  return !isOfItems && roleOf(heading.folded) === 'tax' && headings.some((text) => roleOf(text) === 'net');
}

function figuresOfRow(sheet: Sheet, row: Row): Figure[] {
  let label = '';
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
    if (wordCount > 0 && !isQuantity) label = cell.folded;

    return amounts.map((amount): Figure => {
      const lead = cell.folded.slice(0, amount.start);
      const hasLead = /[a-z]{2}/.test(lead);
      const own = hasLead ? lead : label === cell.folded ? '' : label;
      const standsAlone = !hasLead && wordCount <= 1;
      const closesCell = amount.end >= cell.text.length - 1;
      const mayBeSummary = !amount.percent && (standsAlone || closesCell || isMoney(amount));
      const role = mayBeSummary ? roleOf(own) : undefined;
      const place = placeOf(cell, amount.start, amount.end);
      const above = !role && standsAlone && isMoney(amount) ? cellAbove(sheet, cell, 3, place.box) : undefined;
      const heading = above && (!own || headsTaxTable(sheet, above)) ? above : undefined;
      const headedRole = heading && !/\d[.,]\d\d(?! ?%)/.test(heading.text) ? roleOf(heading.folded) : undefined;
      return {
        ...amount,
        ...place,
        cell,
        standsAlone,
        label: own || (headedRole && heading?.folded) || '',
        role: role ?? headedRole,
        headed: !role && Boolean(headedRole),
      };
    });
  });
}

/** The numbers of each row, left to right. */
export const findFigures = (sheet: Sheet): Figure[][] => sheet.rows.map((row) => figuresOfRow(sheet, row));
