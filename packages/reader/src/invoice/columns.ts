import type { Outline } from '../page.ts';
import { fold } from '../values/index.ts';
import { isMoney, type Figure } from './figures.ts';
import { middle, overlap, type Row, type Sheet } from './layout.ts';
import { COLUMN_HEADS } from './vocabulary.ts';

export type ColumnRole = (typeof COLUMN_HEADS)[number][0];

export interface TableHead {
  row: Row;
  columns: { role?: ColumnRole; box: Outline }[];
}

const roleOfHead = (text: string) => COLUMN_HEADS.find(([, pattern]) => pattern.test(text))?.[0];

function columnsOf(row: Row): TableHead['columns'] {
  return row.cells.flatMap((cell) => {
    const words = cell.words.map(({ text, box }, at) => {
      const isOfTax = roleOfHead(fold(`${cell.words[at - 1]?.text} ${text}`)) === 'tax';
      return { role: isOfTax ? 'tax' : roleOfHead(fold(text)), box };
    });
    // Narrow columns leave their headings so close that they read as one phrase.
    const isSeveral = words.some(({ role }) => role === 'qty') && words.some(({ role }) => role && role !== 'qty');
    return isSeveral ? words : [{ role: roleOfHead(cell.folded), box: cell.box }];
  });
}

/** The heading row of the item table, with the headings that wrap onto a neighbouring line. */
export function findTableHead(sheet: Sheet, figures: Figure[][]): TableHead | undefined {
  const isWordsOnly = (row: Row) =>
    !figures[row.index]?.some(isMoney) && row.cells.every((cell) => cell.words.length <= 8);
  const heads = sheet.rows
    .filter((row) => isWordsOnly(row) && row.cells.length > 1)
    .flatMap((row) => {
      const height = Math.min(...row.cells.map(({ box }) => box.height));
      const wrapped = sheet.rows
        .slice(Math.max(0, row.index - 1), row.index + 2)
        .filter(
          (near) =>
            near !== row &&
            near.page === row.page &&
            isWordsOnly(near) &&
            Math.abs(middle(near.box) - middle(row.box)) < 1.6 * height,
        );
      const own = columnsOf(row);
      const columns = [...own, ...wrapped.flatMap(columnsOf).filter(({ role }) => role)];
      const roles = new Set(columns.flatMap(({ role }) => (role && role !== 'discount' && role !== 'tax' ? role : [])));
      const fits = roles.size >= 2 && own.some(({ role }) => role && role !== 'tax');
      return fits ? [{ row, columns, strength: roles.size }] : [];
    });
  const strongest = Math.min(3, Math.max(...heads.map(({ strength }) => strength)));
  return heads.find(({ strength }) => strength >= strongest);
}

/** The role of the heading that stands most nearly above a box. */
export function columnAt(head: TableHead | undefined, box: Outline): ColumnRole | undefined {
  const nearest = (head?.columns ?? []).toSorted((a, b) => overlap(b.box, box) - overlap(a.box, box));
  return (nearest.find((column) => column.role && overlap(column.box, box) > 0) ?? nearest[0])?.role;
}
