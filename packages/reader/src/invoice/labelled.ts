import { cellAfter, cellBelow, placeOf, type Cell, type Place, type Sheet } from './layout.ts';

/** How many line heights a value may stand below its label; boxed layouts leave a lot of air. */
const REACH = 5;

export interface Labelled<T> {
  value: T;
  place: Place;
  label: Cell;
  position: 'inline' | 'beside' | 'below';
}

/** Reads a value from the start of a text, with the stretch that it takes. */
export type ValueReader<T> = (text: string) => { value: T; start: number; end: number } | undefined;

/** In a row of headings, the second line of one: the rest of it, or its translation. */
function wrapOf(sheet: Sheet, cell: Cell): Cell | undefined {
  const isHeadings = (row: number) => !/\d{3}|\d[./-]\d/.test(sheet.rows[row]?.text ?? '');
  if ((sheet.rows[cell.row]?.cells.length ?? 0) < 3 || !isHeadings(cell.row)) return undefined;
  const next = cellBelow(sheet, cell, 1.5);
  return next && isHeadings(next.row) && !/\d/.test(next.text) ? next : undefined;
}

/** The values that follow a label in its own cell, or else stand beside or below it. */
export function findLabelled<T>(sheet: Sheet, label: RegExp, read: ValueReader<T>): Labelled<T>[] {
  return sheet.cells.flatMap((cell): Labelled<T>[] => {
    const wrap = wrapOf(sheet, cell);
    const match = label.exec(cell.folded) ?? (wrap && label.exec(`${cell.folded} ${wrap.folded}`));
    if (!match || match.index >= cell.folded.length) return [];
    const labelEnd = match.index + match[0].length;
    const readAt = (source: Cell | undefined, from: number, position: Labelled<T>['position']): Labelled<T>[] => {
      const found = source && read(source.text.slice(from));
      return found
        ? [{ value: found.value, place: placeOf(source, from + found.start, from + found.end), label: cell, position }]
        : [];
    };

    const inline = readAt(cell, labelEnd, 'inline');
    const rest = cell.folded.slice(labelEnd);
    if (inline.length || /\d/.test(rest) || rest.split(' ').length > 6) return inline;

    // More words after the label are either its translation or the next heading of a row of headings.
    const isWholeLabel = !/[a-z]{4}/.test(rest) || /^\s*[/(]/.test(rest);
    const next = isWholeLabel ? cellAfter(sheet, cell) : undefined;
    const beside = readAt(next, 0, 'beside');
    const foot = wrap ?? cell;
    const under =
      cellBelow(sheet, foot, REACH, placeOf(cell, match.index, labelEnd).box) ?? cellBelow(sheet, foot, REACH);
    const below = readAt(under, 0, 'below');
    if (!next || !under || !beside.length || !below.length) return [...beside, ...below];
    // A value far across the page belongs to another block when one also stands right below.
    const isFar = next.box.x - cell.box.x > 0.4 * (sheet.pages[cell.page]?.width ?? 0);
    return isFar ? below : beside;
  });
}
