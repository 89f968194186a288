// Headings name the columns where they can; the cells do otherwise.
import { isCurrency } from '@payables/domain';
import { UnreadableFile } from '../table.ts';
import { isAmount, isBlank, roughAmount } from './amounts.ts';
import { isDate } from './dates.ts';
import { HEADINGS, SIDES, wordsOf } from './wording.ts';

interface Column {
  place: number;
  heading: string;
  name: string;
  cells: string[];
  filled: string[];
}

/** Places in a row. Of a list, each row uses the first that it fills. */
export interface StatementColumns {
  dates: number[];
  merchants: number[];
  /** One column, or money out and money in. */
  amounts: number[];
  /** Whether the headings say which of two columns is money out. */
  isLabelled: boolean;
  side?: number;
  currency?: number;
  status?: number;
}

const most = (cells: string[], test: (cell: string, row: number) => boolean) =>
  cells.filter(test).length * 2 > cells.length;
const isFull = ({ cells }: Column) => most(cells, (cell) => !isBlank(cell));
const named = (columns: Column[], pattern: RegExp) => columns.filter(({ name }) => pattern.test(name));
const ranked = (columns: Column[], patterns: RegExp[]) => patterns.map((pattern) => named(columns, pattern));
const valuesOf = ({ cells }: Column) => cells.map((cell) => roughAmount(cell) ?? 0);

function findDates(columns: Column[]) {
  const dates = columns.filter(
    (column) => most(column.filled, isDate) && isFull(column) && !HEADINGS.otherDate.test(column.name),
  );
  const headed = named(dates, HEADINGS.anyDate);
  // A reference can look like a date written without separators.
  const spelled = dates.filter(({ filled }) => filled.some((cell) => /\D/.test(cell)));
  const [usable = []] = [headed, spelled, dates].filter((some) => some.length > 0);
  return [...new Set([...ranked(usable, HEADINGS.date).flat(), ...usable])];
}

/** Between them they have one figure in most rows. */
function isPair(first: Column, second: Column) {
  const [left, right] = [valuesOf(first), valuesOf(second)];
  return first !== second && most(first.cells, (_, row) => !left[row] !== !right[row]);
}

/** A balance moves by the amount of its own row or the next, or keeps its sign where the amounts do not. */
function isBalance(column: Column, others: Column[]) {
  const balances = valuesOf(column);
  const isNear = (first: number, second = 0) => first !== 0 && Math.abs(Math.abs(first) - Math.abs(second)) < 0.001;
  const figures = others.map(valuesOf);
  const steps = balances.slice(1).filter((balance, row) => {
    const step = balance - (balances[row] ?? 0);
    return figures.some((amounts) => isNear(step, amounts[row]) || isNear(step, amounts[row + 1]));
  });
  if (steps.length * 2 >= Math.max(balances.length - 1, 1)) return true;
  const [amounts = [], more] = figures;
  const isApart = balances.every((balance, row) => balance > 0 && !isNear(balance, amounts[row]));
  return !more && others.every(({ place }) => place < column.place) && isApart && amounts.some((amount) => amount < 0);
}

function unnamedAmounts(figures: Column[]) {
  const filled = figures.filter((column) => valuesOf(column).some(Boolean));
  const decimal = filled.filter((column) => column.filled.some((cell) => /\d[.,]\d/.test(cell)));
  // Yen have no decimals, and neither have card numbers and references.
  const isCounted = ({ filled }: Column) =>
    new Set(filled).size > 1 && filled.every((cell) => !/^0\d|\d{8}/.test(cell));
  const money = decimal.length > 0 ? decimal : filled.filter(isCounted);
  const others = (column: Column) => money.filter((other) => other !== column);
  const left = money.filter((column) => money.length === 1 || !isBalance(column, others(column)));
  const [first, second, third] = left;
  if (first && second && !third && isPair(first, second)) return left;
  const full = left.filter(isFull);
  if (full.length === 1 && (left.length === 1 || full[0]?.filled.length === full[0]?.cells.length)) return full;
  throw unclear(left);
}

function unclear(columns: Column[]) {
  const names = columns.map(({ heading, place }) => (heading ? `“${heading.slice(0, 40)}”` : `column ${place + 1}`));
  const cause = names.length > 1 ? `The amount could be in ${names.join(' or ')}` : 'No column holds the amounts';
  return new UnreadableFile(`${cause}. Head the columns Date, Description and Amount (or Debit and Credit).`);
}

function findAmounts(columns: Column[]) {
  const figures = columns.filter(
    ({ filled, name }) =>
      (filled.length === 0 || most(filled, isAmount)) && !HEADINGS.aside.test(name) && !HEADINGS.foreign.test(name),
  );
  const [debits, credits] = [named(figures, HEADINGS.debit), named(figures, HEADINGS.credit)];
  for (const debit of debits) {
    const credit = credits.find((column) => isPair(debit, column));
    if (credit) return { amounts: [debit, credit], isLabelled: true };
  }
  const [best] = ranked(figures.filter(isFull), [HEADINGS.billed, ...HEADINGS.amount]).filter(
    (some) => some.length > 0,
  );
  const [first, second] = best ?? [];
  if (first && second && valuesOf(first).join() !== valuesOf(second).join()) throw unclear([first, second]);
  // No other column may stand in for one that is headed Amount.
  const garbled = columns.find((column) => column.name === 'amount' && isFull(column));
  if (!first && garbled)
    throw new UnreadableFile(
      `“${garbled.filled.find((cell) => !isAmount(cell))?.slice(0, 40)}” is not an amount. Write amounts as 1234.50.`,
    );
  return { amounts: first ? [first] : unnamedAmounts(figures), isLabelled: false };
}

/** Where a file also has an amount in the merchant's currency, a lone currency column may be that one's. */
function findCurrency(columns: Column[], amounts: Column[]) {
  const codes = columns.filter(({ filled }) => filled.length > 0 && filled.every(isCurrency));
  const own = codes.filter(({ name, cells }) => !HEADINGS.foreign.test(name) && most(cells, Boolean));
  const hasOtherAmount = named(columns, HEADINGS.anyAmount).some(
    (column) => !amounts.includes(column) && column.filled.length > 0,
  );
  const [billed] = named(own, HEADINGS.billed);
  return billed ?? (own.length === 1 && (codes.length > 1 || !hasOtherAmount) ? own[0] : undefined);
}

function findMerchants(columns: Column[]) {
  const letters = ({ filled }: Column) => [...new Set(filled)].join('').replace(/\P{L}/gu, '').length;
  const headed = [...new Set(ranked(columns, HEADINGS.merchant).flat())];
  if (headed.some((column) => letters(column) > 0)) return headed;
  // The description comes before a category or a note, which may be the longer.
  const mostLetters = Math.max(...columns.map(letters));
  return columns.filter((column) => letters(column) * 2 > mostLetters).slice(0, 1);
}

const isSide = (cell: string) => SIDES.in.test(wordsOf(cell)) || SIDES.out.test(wordsOf(cell));

export function findLayout(header: string[], sample: string[][]): StatementColumns {
  const columns = Array.from({ length: Math.max(...sample.map((row) => row.length)) }, (_, place): Column => {
    const [heading, cells] = [header[place] ?? '', sample.map((row) => row[place] ?? '')];
    return { place, heading, name: wordsOf(heading), cells, filled: cells.filter((cell) => !isBlank(cell)) };
  });
  const dates = findDates(columns);
  if (dates.length === 0) throw new UnreadableFile('No column holds the dates. Head it Date.');
  const undated = columns.filter((column) => !dates.includes(column));
  const { amounts, isLabelled } = findAmounts(undated);
  const rest = undated.filter((column) => !amounts.includes(column));
  const side = rest.find(({ filled }) => filled.length > 0 && filled.every(isSide));
  const places = (some: Column[]) => some.map(({ place }) => place);
  return {
    dates: places(dates),
    merchants: places(findMerchants(rest.filter((column) => column !== side))),
    amounts: places(amounts),
    isLabelled,
    side: side?.place,
    currency: findCurrency(undated, amounts)?.place,
    status: named(rest, HEADINGS.status)[0]?.place,
  };
}
