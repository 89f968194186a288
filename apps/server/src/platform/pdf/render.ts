import { buffer } from 'node:stream/consumers';
import type { Block, BusinessDocument, Entry } from './document.ts';
import { contentWidth, INK, MARGIN, measure, openSheet, put, roomFor, rule, type Sheet, type Style } from './sheet.ts';
import { drawTable } from './table.ts';

const GAP = 20;
const LABEL = 14;
const TALLEST_PARTY = 200;

function drawHeading(sheet: Sheet, { issuer, title, reference, caution }: BusinessDocument) {
  const half = contentWidth(sheet) / 2;
  const right = { x: MARGIN + half, width: half, align: 'right' } as const;
  sheet.rect(0, 0, sheet.page.width, 8).fill(INK.mint);
  const issuerEnd = put(sheet, 'name', issuer, MARGIN + 10, { x: MARGIN, width: half - GAP });
  let end = put(sheet, 'strong', reference, put(sheet, 'title', title, MARGIN, right), right);
  if (caution) end = put(sheet, 'caution', caution, end + 2, right);
  return Math.max(issuerEnd, end) + GAP;
}

function drawSideBySide(sheet: Sheet, blocks: Block[], style: Style, top: number) {
  if (blocks.length === 0) return top;
  rule(sheet, top);
  const width = contentWidth(sheet) / Math.max(blocks.length, 2);
  const ends = blocks.map(({ label, text }, at) => {
    const box = { x: MARGIN + at * width, width: width - 12 };
    put(sheet, 'label', label, top + 12, box);
    return put(sheet, style, text, top + 12 + LABEL, { ...box, height: TALLEST_PARTY });
  });
  return Math.max(...ends) + 14;
}

const totalsHeight = (totals: Entry[]) => 12 + totals.length * 22;

function drawTotals(sheet: Sheet, totals: Entry[], top: number) {
  const box = { x: MARGIN + contentWidth(sheet) / 2, width: contentWidth(sheet) / 2 - 6 };
  let y = roomFor(sheet, top, totalsHeight(totals)) + 12;
  totals.forEach(({ label, value }, at) => {
    const style = at === totals.length - 1 ? 'total' : 'body';
    put(sheet, style, label, y, box);
    y = put(sheet, style, value, y, { ...box, align: 'right' }) + 5;
  });
  return y;
}

function drawNotes(sheet: Sheet, notes: Block[], top: number) {
  const box = { x: MARGIN, width: contentWidth(sheet) };
  let y = top;
  for (const { label, text } of notes) {
    y = roomFor(sheet, y + LABEL, LABEL + Math.min(measure(sheet, 'body', text, box.width), 42));
    put(sheet, 'label', label, y, box);
    y = put(sheet, 'body', text, y + LABEL, box);
  }
}

function drawFooters(sheet: Sheet, { issuer, reference }: BusinessDocument) {
  const { count } = sheet.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    sheet.switchToPage(page);
    const [y, box] = [sheet.page.height - 44, { x: MARGIN, width: contentWidth(sheet), height: LABEL }];
    put(sheet, 'label', `${reference} · ${issuer}`, y, { ...box, width: box.width - 90 });
    put(sheet, 'label', `Page ${page + 1} of ${count}`, y, { ...box, align: 'right' });
  }
}

/** Lays the document out over as many pages as it needs, with its fonts embedded. */
export async function renderPdf(document: BusinessDocument): Promise<Buffer> {
  const { issuer, title, reference, parties, facts, columns, rows, totals, notes = [], country } = document;
  const sheet = await openSheet({ Title: `${title} ${reference}`, Author: issuer, Creator: 'Payables' }, country);
  const factBlocks = facts.map(({ label, value }) => ({ label, text: value }));
  let y = drawHeading(sheet, document);
  y = drawSideBySide(sheet, parties, 'body', y);
  y = drawSideBySide(sheet, factBlocks, 'strong', y);
  y = drawTable(sheet, columns, rows, y + 6, totalsHeight(totals));
  drawNotes(sheet, notes, drawTotals(sheet, totals, y));
  drawFooters(sheet, document);
  sheet.end();
  return buffer(sheet);
}
