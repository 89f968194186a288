import type { Outline, WordPage, Word } from '../page.ts';
import { detectDecimalMark, fold, isPartOfDate, type DecimalMark } from '../values/index.ts';
import { closeUp } from './spaced-letters.ts';
import { mendLabels } from './spelling.ts';

export interface Place {
  /** Index into the document's pages. */
  page: number;
  box: Outline;
}

/** Words that stand close together on one line: a label, a table cell or a sentence. */
export interface Cell extends Place {
  text: string;
  folded: string;
  words: Word[];
  /** Index into the sheet's rows. */
  row: number;
}

export interface Row extends Place {
  index: number;
  cells: Cell[];
  text: string;
}

/** A whole document as rows of cells, in reading order. */
export interface Sheet {
  pages: WordPage[];
  rows: Row[];
  cells: Cell[];
  text: string;
  decimalMark: DecimalMark;
  scanned: boolean;
}

export const right = (box: Outline): number => box.x + box.width;
export const bottom = (box: Outline): number => box.y + box.height;
export const middle = (box: Outline): number => box.y + box.height / 2;
export const centre = (box: Outline): number => box.x + box.width / 2;
/** Shared width; negative for a gap. */
export const overlap = (a: Outline, b: Outline): number => Math.min(right(a), right(b)) - Math.max(a.x, b.x);

export function enclose(boxes: Outline[]): Outline {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  return { x, y, width: Math.max(...boxes.map(right)) - x, height: Math.max(...boxes.map(bottom)) - y };
}

const drift = (a: Outline, b: Outline) => Math.abs(middle(a) - middle(b)) / Math.max(a.height, b.height);

/** OCR reads a zero as the letter O, even inside an amount. */
const mendZeros = (text: string) =>
  /^[$€£]?[\dOo,.]*[\dOo][.,][\dOo]{2}€?$/.test(text) && /\d/.test(text) ? text.replace(/o/gi, '0') : text;

/** And a dollar sign as the letter S. */
const mendDollars = (text: string) => text.replace(/^(US)?S(?=\d[\d,]*\.\d\d$)/, '$1$$');

/** In line heights. Letter-spaced headings leave wider gaps than the numbers of neighbouring columns may. */
function widestSpace(phrase: Word[], next: Word, usualHeight: number): number {
  const [earlier = '', before = '', after = ''] = [phrase.at(-2), phrase.at(-1), next].map((word) => word?.text);
  const isYear = /^20\d\d$/.test(after) && isPartOfDate(`${earlier} ${before}`);
  if (isYear || isPartOfDate(`${before} ${after}`)) return 1.5;
  if (/\d/.test(before + after)) return 0.7;
  // Large print is a name or a title and never a table, and its bold letters look further apart to OCR.
  return next.box.height > 1.3 * usualHeight ? 1.3 : 1;
}

/** Where two strips of a picture overlap, OCR reads the letter that they share twice. */
const isEcho = ({ text, box }: Word, words: Word[]) =>
  text.length === 1 &&
  words.some(
    (other) =>
      other.text.length > 1 &&
      other.text.at(other.box.x < box.x ? -1 : 0) === text &&
      drift(other.box, box) < 0.3 &&
      overlap(other.box, box) > 0.15 * box.height,
  );

function groupPhrases(page: WordPage): Word[][] {
  const phrases: Word[][] = [];
  const mend = (text: string) => (page.source === 'ocr' ? mendZeros(mendDollars(text)) : text);
  const words = page.words.map(({ text, ...word }) => ({
    ...word,
    text: mend(
      text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim(),
    ),
  }));
  const printed = words.filter((word) => word.text && !(page.source === 'ocr' && isEcho(word, words)));
  const usualHeight = printed.map(({ box }) => box.height).sort((a, b) => a - b)[printed.length >> 1] ?? 0;
  for (const word of printed.sort((a, b) => a.box.x - b.box.x)) {
    const phrase = phrases.find((candidate) => {
      const last = candidate.at(-1);
      if (!last || drift(last.box, word.box) > 0.4) return false;
      const height = Math.max(last.box.height, word.box.height);
      const gap = word.box.x - right(last.box);
      return gap < widestSpace(candidate, word, usualHeight) * height && gap > -height;
    });
    if (phrase) phrase.push(word);
    else phrases.push([word]);
  }
  return phrases.map(closeUp);
}

/** Each cell joins the row whose nearest cell is most level with it, which follows the slight bend of a photo. */
function groupRows(cells: Cell[]): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of cells.toSorted((a, b) => a.box.x - b.box.x)) {
    let best: { row: Cell[]; offset: number } | undefined;
    for (const row of rows) {
      const last = row.at(-1)?.box;
      if (!last || overlap(last, cell.box) > cell.box.height) continue;
      const offset = Math.abs(middle(last) - middle(cell.box));
      const allowed = 0.3 * (last.height + cell.box.height);
      if (offset < Math.min(allowed, best?.offset ?? Infinity)) best = { row, offset };
    }
    if (best) best.row.push(cell);
    else rows.push([cell]);
  }
  const level = (row: Cell[]) => row.reduce((sum, cell) => sum + middle(cell.box), 0) / row.length;
  return rows.sort((a, b) => level(a) - level(b));
}

export function layOut(pages: WordPage[]): Sheet {
  const grouped = pages.flatMap((page, index) => {
    const cells = groupPhrases(page).map((words): Cell => {
      const text = words.map((word) => word.text).join(' ');
      const folded = page.source === 'ocr' ? mendLabels(fold(text)) : fold(text);
      return { text, folded, words, box: enclose(words.map((word) => word.box)), page: index, row: 0 };
    });
    return groupRows(cells);
  });
  const rows = grouped.map((cells, index): Row => ({
    index,
    cells: cells.map((cell) => ({ ...cell, row: index })),
    text: cells.map((cell) => cell.text).join('  '),
    page: cells[0]?.page ?? 0,
    box: enclose(cells.map((cell) => cell.box)),
  }));
  const text = rows.map((row) => row.text).join('\n');
  const scanned = pages.some((page) => page.source === 'ocr');
  return { pages, rows, cells: rows.flatMap((row) => row.cells), text, decimalMark: detectDecimalMark(text), scanned };
}

/** Where the words that hold a stretch of a cell's text stand. */
export function placeOf(cell: Cell, start: number, end: number): Place {
  let at = 0;
  const words = cell.words.filter(({ text }) => {
    const from = at;
    at += text.length + 1;
    return from < end && from + text.length > start;
  });
  return { page: cell.page, box: words.length ? enclose(words.map((word) => word.box)) : cell.box };
}

/** A place in fractions of its page. */
export function shareOf({ pages }: Sheet, { page, box }: Place): Outline {
  const { width = 1, height = 1 } = pages[page] ?? {};
  return { x: box.x / width, y: box.y / height, width: box.width / width, height: box.height / height };
}

/** Below this, OCR is too often wrong about a letter for the word to be trusted unchecked. */
export const CLEAR = 0.92;

/** Whether OCR was certain of every letter in a place. True of a text layer. */
export const isClear = ({ pages }: Sheet, { page, box }: Place): boolean =>
  (pages[page]?.words ?? []).every(
    (word) => (word.clarity ?? 1) >= CLEAR || overlap(word.box, box) <= 0 || drift(word.box, box) > 0.4,
  );

/** The next cell of the row that is more than a colon. */
export function cellAfter(sheet: Sheet, cell: Cell): Cell | undefined {
  const cells = sheet.rows[cell.row]?.cells ?? [];
  return cells.slice(cells.indexOf(cell) + 1).find(({ text }) => !/^[:#.|-]+$/.test(text));
}

export function cellBefore(sheet: Sheet, cell: Cell): Cell | undefined {
  const cells = sheet.rows[cell.row]?.cells ?? [];
  return cells[cells.indexOf(cell) - 1];
}

function nearestInColumn(sheet: Sheet, cell: Cell, step: 1 | -1, reach: number, box: Outline): Cell | undefined {
  for (let distance = 1; distance <= 5; distance++) {
    const row = sheet.rows[cell.row + step * distance];
    if (row?.page !== cell.page) return undefined;
    const own = sheet.rows[cell.row]?.cells ?? [];
    // In a grid, a figure set to the right may miss a heading set to the left.
    const isGrid = distance === 1 && own.length > 2 && own.length === row.cells.length;
    const [found = isGrid ? row.cells[own.indexOf(cell)] : undefined] = row.cells
      .filter((other) => overlap(other.box, box) > 0)
      .sort((a, b) => overlap(b.box, box) - overlap(a.box, box));
    if (found)
      return Math.abs(middle(found.box) - middle(box)) <= reach * Math.max(box.height, found.box.height)
        ? found
        : undefined;
  }
  return undefined;
}

/** The next cell down within `reach` line heights. `box` narrows the search to a part of the cell. */
export const cellBelow = (sheet: Sheet, cell: Cell, reach = 3, box = cell.box): Cell | undefined =>
  nearestInColumn(sheet, cell, 1, reach, box);

export const cellAbove = (sheet: Sheet, cell: Cell, reach = 3, box = cell.box): Cell | undefined =>
  nearestInColumn(sheet, cell, -1, reach, box);
