import type { Column } from './document.ts';
import {
  type PrintArea,
  contentWidth,
  INK,
  lineWidth,
  MARGIN,
  measure,
  put,
  roomFor,
  rule,
  type Sheet,
} from './sheet.ts';

const HEADER = 24;
const PAD = 6;
/** A taller row starts where it is and runs on, rather than leave most of a page empty. */
const KEPT_WHOLE = 160;

/** A figure is never broken over two lines, so its column grows to hold it. */
const fitted = (sheet: Sheet, columns: Column[], rows: string[][]) =>
  columns.map((column, at) => {
    if (column.align !== 'right') return column;
    const longest = rows.map((row) => row[at] ?? '').reduce((a, b) => (b.length > a.length ? b : a), '');
    return { ...column, width: Math.max(column.width ?? 0, lineWidth(sheet, 'body', longest) + 3 * PAD) };
  });

function cellBoxes(sheet: Sheet, columns: Column[]): PrintArea[] {
  const rest = columns.reduce((left, { width = 0 }) => left - width, contentWidth(sheet));
  let x = MARGIN;
  return columns.map(({ width = rest, align }) => {
    x += width;
    return { x: x - width + PAD, width: width - 2 * PAD, align };
  });
}

/**
 * Draws the rows from `top` down, with the header on each page that they reach, and answers where they end. The last
 * row leaves `roomAfter` on its page, so that a total never stands alone.
 */
export function drawTable(sheet: Sheet, columns: Column[], rows: string[][], top: number, roomAfter: number) {
  const boxes = cellBoxes(sheet, fitted(sheet, columns, rows));
  const flowing = columns.findIndex(({ width }) => width === undefined);
  const lastPage = () => sheet.bufferedPageRange().count - 1;
  function drawHeader(y: number) {
    sheet.roundedRect(MARGIN, y, contentWidth(sheet), HEADER, PAD).fill(INK.band);
    boxes.forEach((box, at) => put(sheet, 'label', columns[at]?.label ?? '', y + PAD, box));
  }

  let y = roomFor(sheet, top, HEADER + KEPT_WHOLE);
  const firstPage = lastPage();
  drawHeader(y);
  y += HEADER;
  for (const row of rows) {
    const cells = boxes.map((box, at) => ({ box, text: row[at] ?? '' }));
    const height = Math.max(...cells.map(({ box, text }) => measure(sheet, 'body', text, box.width)));
    const start =
      roomFor(sheet, y, Math.min(height, KEPT_WHOLE) + 2 * PAD + (row === rows.at(-1) ? roomAfter : 0)) + PAD;
    const page = lastPage();
    const inOrder = [...cells.filter((_, at) => at !== flowing), ...cells.filter((_, at) => at === flowing)];
    for (const { box, text } of inOrder) put(sheet, 'body', text, start, box);
    y = (lastPage() === page ? start + height : sheet.y) + PAD;
    rule(sheet, y);
  }
  for (let page = firstPage + 1; page <= lastPage(); page++) {
    sheet.switchToPage(page);
    drawHeader(sheet.page.margins.top - HEADER);
  }
  return y;
}
