import type { TableRow } from '../table.ts';
import { amountFrom, currencyIn, hasDecimalComma, isBlank, sideOf } from './amounts.ts';
import type { Choose } from './choices.ts';
import { findLayout, type StatementColumns } from './columns.ts';
import { dayFrom, isDayFirst } from './dates.ts';
import { asSpending } from './signs.ts';
import { leftOutRow, type Statement, tidyMerchant } from './statement.ts';
import { commonest, findTotals, isBalanceRow, isHeader, splitStatement } from './transaction-rows.ts';
import { NOT_CHARGED, UNPOSTED, wordsOf } from './wording.ts';

const cellsAt = (cells: string[], places: (number | undefined)[]) =>
  places.map((place) => cells[place ?? -1] ?? '').filter((cell) => !isBlank(cell));
const columnsAt = (rows: TableRow[], places: number[]) => rows.flatMap(({ cells }) => cellsAt(cells, places));

/** Decides the date order once, for the whole file. */
function dayReader(rows: TableRow[], { dates }: StatementColumns, choose: Choose) {
  const dayFirst = isDayFirst(columnsAt(rows, dates.slice(0, 1)), columnsAt(rows, dates.slice(1)), choose);
  const days = new Map<string, string | undefined>();
  return (cell: string) => days.get(cell) ?? days.set(cell, dayFrom(cell, dayFirst)).get(cell);
}

/** Decides the decimal mark once, for the whole file. Of two columns, the second counts against the first. */
function amountReader(rows: TableRow[], { amounts }: StatementColumns, choose: Choose) {
  const comma = hasDecimalComma(columnsAt(rows, amounts), choose);
  const figure = (cell = '') => (isBlank(cell) ? 0 : (amountFrom(cell, comma) ?? NaN));
  const [first = -1, second] = amounts;
  if (second === undefined) return (cells: string[]) => figure(cells[first]);
  // A bank may write a whole column negative; a figure against its column's sign is a reversal.
  const usualSign = (place: number) =>
    Math.sign(columnsAt(rows, [place]).reduce((sum, cell) => sum + (Math.sign(figure(cell)) || 0), 0)) || 1;
  const [firstSign, secondSign] = [usualSign(first), usualSign(second)];
  return (cells: string[]) =>
    Number((firstSign * figure(cells[first]) - secondSign * figure(cells[second])).toFixed(6));
}

/** Tells why a row is no transaction, whatever its date and amount. Takes the rows in order. */
function rowSifter(header: string[], sample: string[][], at: StatementColumns) {
  const width = Math.max(header.length, commonest(sample.map((cells) => cells.length)) ?? 0);
  let isOtherTable = false;
  return (row: TableRow) => {
    const { cells } = row;
    const [amount = ''] = cellsAt(cells, at.amounts);
    if (!/\d/.test(amount) && isHeader(row)) {
      isOtherTable = cells.join() !== header.join();
      return 'Headings';
    }
    if (isOtherTable) return 'Under other headings. Import that table as a file of its own.';
    if (isBalanceRow([cells[0] ?? '', ...cellsAt(cells, at.merchants)])) return 'A balance';
    const status = wordsOf(cells[at.status ?? -1] ?? '');
    if (NOT_CHARGED.test(status)) return 'Never charged';
    if (UNPOSTED.test(status)) return 'Not posted yet. Import it again once it is.';
    // A separator in a cell without quotes moves every later cell, and can cut an amount in two.
    const isCut = /^-?\d+$/.test(amount) && /^\d{2,3}(\.\d+)?$/.test(cells[cells.indexOf(amount) + 1] ?? '');
    const isMoved = cells.slice(width).some(Boolean) || (cells.length > width && at.amounts.length > 1);
    if (isMoved || (isCut && cells.length > (header.length || width))) return 'More cells than the file has columns';
    return undefined;
  };
}

export function readCsv(text: string, choose: Choose): Statement {
  const { header, above, body, sample } = splitStatement(text);
  const at = findLayout(header, sample);
  const leftOut = above.map(({ row, cells }) => leftOutRow(row, cells, 'Above the headings'));
  const keeps = ({ row, cells }: TableRow, cause?: string) => !(cause && leftOut.push(leftOutRow(row, cells, cause)));

  const sift = rowSifter(header, sample, at);
  const sifted = body.filter((row) => keeps(row, sift(row)));
  const dayOf = dayReader(sifted, at, choose);
  const dated = sifted
    .map((row) => ({ ...row, date: dayOf(cellsAt(row.cells, at.dates)[0] ?? '') ?? '' }))
    .filter((row) => keeps(row, row.date ? undefined : 'No date that can be read'));
  const amountOf = amountReader(dated, at, choose);
  const headed = currencyIn(header[at.amounts[0] ?? -1] ?? '');
  const entries = dated
    .map((row) => {
      const [written] = cellsAt(row.cells, at.amounts);
      return {
        ...row,
        amount: written ? amountOf(row.cells) : NaN,
        merchant: tidyMerchant(cellsAt(row.cells, at.merchants)[0] ?? ''),
        side: sideOf(written ?? '') ?? row.cells[at.side ?? -1],
        currency: currencyIn(written ?? '') ?? headed ?? currencyIn(row.cells[at.currency ?? -1] ?? ''),
      };
    })
    .filter((entry) => keeps(entry, Number.isNaN(entry.amount) ? 'No amount that can be read' : undefined));
  const totals = findTotals(entries);
  const movements = entries.filter((entry) => keeps(entry, totals.has(entry) ? 'A total' : undefined));

  const amounts = at.isLabelled ? movements.map(({ amount }) => amount) : asSpending(movements, choose);
  return {
    rows: movements.map(({ date, merchant, currency }, index) => ({
      date,
      merchant,
      amount: amounts[index] ?? 0,
      currency,
    })),
    leftOut: leftOut.sort((first, second) => first.row - second.row),
  };
}
