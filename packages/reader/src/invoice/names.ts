// The names of businesses on a document, and the address blocks that labels give to the seller or the buyer.
import { findDates, fold, squash } from '../values/index.ts';
import { cellAfter, cellBelow, placeOf, type Cell, type Place, type Sheet } from './layout.ts';
import {
  BUYER_LABEL,
  LEGAL_FORM,
  NAME_LABEL,
  NAME_WITH_FORM,
  NAMED_AFTER_STREET,
  NOT_A_NAME,
  PAYEE_LABEL,
  SELLER_LABEL,
  SHIPPER_LABEL,
  SOLD_BY,
  STREET,
  TITLE,
} from './vocabulary.ts';

export interface Name {
  name: string;
  /** The name without spaces, accents and legal form. */
  stem: string;
  cell: Cell;
  place: Place;
}

const PARTY_LABELS = [SELLER_LABEL, SHIPPER_LABEL, BUYER_LABEL];
/** These lead straight into a name, as part of a sentence. */
const PHRASES = [SOLD_BY, PAYEE_LABEL];

export const stemOf = (name: string): string => squash(fold(name).replace(LEGAL_FORM, ''));

/** Where the text after a label starts, if the cell is that label or opens with it and a colon. */
function afterLabel(cell: Cell, label: RegExp): number | undefined {
  const match = label.exec(cell.folded);
  if (!match) return undefined;
  const end = match.index + match[0].length;
  const closing = (PHRASES.includes(label) ? /^[\s:.]*/ : /^\s*(?::\s*|\.?$|\/.*)/).exec(cell.folded.slice(end));
  return closing ? end + closing[0].length : undefined;
}

export function nameIn(cell: Cell): Name | undefined {
  const starts = [...PHRASES, ...PARTY_LABELS, NAME_LABEL].map((label) => afterLabel(cell, label));
  const start = starts.find((at) => at !== undefined) ?? 0;
  // A sender line runs on into the address, and an imprint into its particulars.
  const [line = ''] = cell.text.slice(start).split(/\s*[·•|]\s*|(?:, ?| [-–] )(?=[^,]*\d)|\s?-\s?(?=\d+,? \p{L})/u);
  const formEnd = NAME_WITH_FORM.exec(fold(line))?.[0].length;
  const name = (
    formEnd && /^(?:[,;]| \p{Ll}|.*[:\d])/u.test(line.slice(formEnd)) ? line.slice(0, formEnd) : line
  ).trim();
  const folded = fold(name);
  const hasForm = LEGAL_FORM.test(folded);
  const looksRight =
    /^[^:@]*[a-z]{3}[^:@]*$/.test(folded) && !/\d{3}|www|http|[$€£%!?]/.test(folded) && name.split(' ').length <= 7;
  const isLabel = NOT_A_NAME.test(cell.folded.slice(start, start + name.length)) && !(hasForm && !TITLE.test(folded));
  if (
    !looksRight ||
    isLabel ||
    findDates(cell.text).some((date) => date.start < start + name.length) ||
    (STREET.test(folded) && !hasForm && !NAMED_AFTER_STREET.test(folded))
  )
    return undefined;
  return { name, stem: stemOf(name), cell, place: placeOf(cell, start, start + name.length) };
}

export function linesFrom(sheet: Sheet, first: Cell | undefined, count: number): Cell[] {
  return first && count > 0 ? [first, ...linesFrom(sheet, cellBelow(sheet, first, 2.4), count - 1)] : [];
}

/** The address blocks that a label introduces, each starting with the line that holds the name. */
export function blocksOf(sheet: Sheet, label: RegExp): Cell[][] {
  const isLabel = (cell: Cell) => PARTY_LABELS.some((any) => afterLabel(cell, any) !== undefined);
  return sheet.cells.flatMap((cell) => {
    const start = afterLabel(cell, label);
    if (start === undefined) return [];
    const next = cellAfter(sheet, cell);
    const isClose = next && next.box.x - cell.box.x - cell.box.width < 4 * cell.box.height && !isLabel(next);
    const first = start < cell.text.length ? cell : isClose ? next : cellBelow(sheet, cell, 3.5);
    const lines = linesFrom(sheet, first, 4);
    const end = lines.findIndex((line) => line !== cell && isLabel(line));
    return [end < 0 ? lines : lines.slice(0, end)];
  });
}
