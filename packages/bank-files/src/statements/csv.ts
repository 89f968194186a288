import type { StatementChoices } from '@payables/domain';
import { readTable, UnreadableFile } from '../table.ts';
import { amountFrom, hasDecimalComma, isAmount, spendingSign } from './amounts.ts';
import { findColumns } from './columns.ts';
import { dayFrom, isDate, isDayFirst } from './dates.ts';
import { limitRows, type Statement, tidyMerchant } from './statement.ts';

const isEntry = (cells: string[]) => cells.some(isDate) && cells.some(isAmount);

export function readCsv(text: string, choices: StatementChoices): Statement {
  const table = readTable(text, (rows) => rows.filter(isEntry).length);
  const filled = (cells: string[]) => cells.filter(Boolean).length;
  const start = table.findIndex((cells) => filled(cells) >= 3 && isEntry(cells));
  if (start < 0)
    throw new UnreadableFile(
      'No rows with a date, a description and an amount were found. Choose a CSV or OFX statement.',
    );
  const headerAt = table.slice(0, start).findLastIndex((cells) => filled(cells) >= 3 && !cells.some(isDate));
  const body = table
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(headerAt + 1)
    .filter(({ cells }) => filled(cells) > 0);
  limitRows(body.length);
  const at = findColumns(table[headerAt] ?? [], table.slice(start, start + 500).filter(isEntry));
  const cellsIn = (...places: number[]) =>
    body.flatMap(({ cells }) => places.map((place) => cells[place] ?? '')).filter(Boolean);
  const dayFirst = isDayFirst(cellsIn(at.date), choices.dateOrder);
  const isSplit = at.amount < 0;
  const comma = hasDecimalComma(isSplit ? cellsIn(at.debit, at.credit) : cellsIn(at.amount), choices.decimalMark);
  const figure = (cell = '') => amountFrom(cell, comma) ?? NaN;
  // A bank may write a whole column negative; a figure against its column's sign is a reversal.
  const usualSign = (place: number) =>
    Math.sign(cellsIn(place).reduce((sum, cell) => sum + (Math.sign(figure(cell)) || 0), 0)) || 1;
  const [debitSign, creditSign] = [usualSign(at.debit), usualSign(at.credit)];
  const amountOf = (cells: string[]) => {
    if (!isSplit) return figure(cells[at.amount]);
    const [debit, credit] = [cells[at.debit], cells[at.credit]];
    return debit || credit ? debitSign * figure(debit || '0') - creditSign * figure(credit || '0') : NaN;
  };

  const leftOut: Statement['leftOut'] = [];
  const entries = body.flatMap(({ cells, row }) => {
    const [date, amount] = [dayFrom(cells[at.date] ?? '', dayFirst), amountOf(cells)];
    if (date && !Number.isNaN(amount)) return [{ cells, date, amount }];
    leftOut.push({ row, text: tidyMerchant(cells.join(' ')) });
    return [];
  });
  const isLabelled = !isSplit && at.direction >= 0 && entries.every(({ amount }) => amount >= 0);
  const spending = isSplit || isLabelled ? undefined : (choices.spending ?? spendingSign(entries));
  const rows = entries.map(({ cells, date, amount }) => {
    const flips = isLabelled ? /^c/i.test(cells[at.direction] ?? '') : spending === 'negative';
    return { date, merchant: tidyMerchant(cells[at.merchant] ?? ''), amount: flips ? 0 - amount : amount };
  });
  return { rows, leftOut, spending };
}
