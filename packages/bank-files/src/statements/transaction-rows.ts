// Which rows of a table are transactions: not its titles, headings, balances or totals.
import { MAX_STATEMENT_ROWS } from '@payables/domain';
import { readTable, type TableRow, TOP_ROWS, UnreadableFile } from '../table.ts';
import { isAmount } from './amounts.ts';
import { isDate } from './dates.ts';
import { limitRows, TOO_LONG } from './statement.ts';
import { BALANCE_ROW, HEADINGS, TOTAL_ROW, wordsOf } from './wording.ts';

const SAMPLE_ROWS = 300;

const filledIn = (cells: string[]) => cells.filter(Boolean).length;

export const isEntry = ({ cells }: TableRow) =>
  filledIn(cells) >= 3 && cells.some(isDate) && cells.some((cell) => isAmount(cell) && !isDate(cell));

export function isHeader({ cells }: TableRow) {
  if (filledIn(cells) < 3 || cells.some((cell) => isDate(cell) || isAmount(cell))) return false;
  const names = cells.map(wordsOf);
  const has = (pattern: RegExp) => names.some((name) => pattern.test(name));
  return has(HEADINGS.anyDate) && [...HEADINGS.amount, HEADINGS.debit].some(has);
}

export const isBalanceRow = (cells: string[]) => cells.some((cell) => BALANCE_ROW.test(wordsOf(cell)));

/** Total is also a fuel company, so a dated row is a total only if it is the sum of the others, or of one side's. */
export function findTotals<Entry extends { amount: number; merchant: string }>(entries: Entry[]) {
  const worded = new Set(entries.filter(({ merchant }) => TOTAL_ROW.test(wordsOf(merchant))));
  const amounts = entries.filter((entry) => !worded.has(entry)).map(({ amount }) => amount);
  const sums = [amounts, amounts.filter((amount) => amount > 0), amounts.filter((amount) => amount < 0)].map((some) =>
    Math.abs(some.reduce((sum, amount) => sum + amount, 0)),
  );
  return new Set([...worded].filter(({ amount }) => sums.some((sum) => Math.abs(sum - Math.abs(amount)) < 0.001)));
}

/** A summary above the transactions may have headings of its own, so the ones with most entries under them win. */
function findHeader(table: TableRow[]) {
  const top = table.slice(0, TOP_ROWS + SAMPLE_ROWS);
  const headers = top.filter(isHeader);
  const entriesUnder = (header: TableRow, index: number) =>
    top.filter((row) => row.row > header.row && row.row < (headers[index + 1]?.row ?? Infinity) && isEntry(row)).length;
  const counts = headers.map(entriesUnder);
  const fullest = headers[counts.indexOf(Math.max(...counts))];
  if (fullest) return headers.find(({ cells }) => cells.join() === fullest.cells.join());
  // Headings in a language that is not known here.
  const start = top.findIndex(isEntry);
  return top.slice(0, Math.max(start, 0)).findLast(({ cells }) => filledIn(cells) >= 3 && !cells.some(isDate));
}

export function commonest<Value>(values: Value[]) {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}

function explainNoEntries(header: TableRow | undefined, [first]: TableRow[]) {
  if (!header) return 'No rows with a date, a description and an amount were found. Choose a CSV or OFX statement.';
  if (!first) return 'This file holds no transactions.';
  const date = first.cells[header.cells.findIndex((name) => HEADINGS.anyDate.test(wordsOf(name)))] ?? '';
  return first.cells.some(isDate)
    ? `Row ${first.row} has no amount that can be read. Write amounts as 1234.50.`
    : `In row ${first.row}, “${date.slice(0, 40)}” is not a date. Write dates with their year, as 2026-03-14.`;
}

export function splitStatement(text: string) {
  const sense = (rows: TableRow[]) => rows.filter((row) => isEntry(row) || isHeader(row)).length;
  const table = readTable(text, { sense, mostRows: MAX_STATEMENT_ROWS, tooLong: TOO_LONG });
  const header = findHeader(table);
  const body = table.filter(({ row }) => row > (header?.row ?? 0));
  limitRows(body.length);
  const entries = body.slice(0, SAMPLE_ROWS).filter((row) => isEntry(row) && !isBalanceRow(row.cells));
  if (entries.length === 0) throw new UnreadableFile(explainNoEntries(header, body));
  return {
    header: header?.cells ?? [],
    above: table.filter((row) => row.row < (header?.row ?? 0) && isEntry(row)),
    body,
    sample: entries.map(({ cells }) => cells),
  };
}
