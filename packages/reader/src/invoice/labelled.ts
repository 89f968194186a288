import { cellAfter, cellBelow, placeOf, type Cell, type Place, type Sheet } from './layout.ts';

export interface Labelled<T> {
  value: T;
  place: Place;
  label: Cell;
  position: 'inline' | 'beside' | 'below';
}

/** Reads a value from the start of a text, with the stretch that it takes. */
export type ValueReader<T> = (text: string) => { value: T; start: number; end: number } | undefined;

/** The values that follow a label in its own cell, or else stand beside or below it. */
export function findLabelled<T>(sheet: Sheet, label: RegExp, read: ValueReader<T>): Labelled<T>[] {
  return sheet.cells.flatMap((cell): Labelled<T>[] => {
    const match = label.exec(cell.folded);
    if (!match) return [];
    const labelEnd = match.index + match[0].length;
    const readAt = (source: Cell | undefined, from: number, position: Labelled<T>['position']): Labelled<T>[] => {
      const found = source && read(source.text.slice(from));
      return found
        ? [{ value: found.value, place: placeOf(source, from + found.start, from + found.end), label: cell, position }]
        : [];
    };

    const inline = readAt(cell, labelEnd, 'inline');
    if (inline.length || /[a-z\d]{4}/.test(cell.folded.slice(labelEnd))) return inline;

    const next = cellAfter(sheet, cell);
    const beside = readAt(next, 0, 'beside');
    const under = cellBelow(sheet, cell, 3, placeOf(cell, match.index, labelEnd).box);
    const below = readAt(under, 0, 'below');
    if (!next || !under || !beside.length || !below.length) return [...beside, ...below];
    // A value far across the page belongs to another block when one also stands right below.
    const isFar = next.box.x - cell.box.x > 0.4 * (sheet.pages[cell.page]?.width ?? 0);
    return isFar ? below : beside;
  });
}
