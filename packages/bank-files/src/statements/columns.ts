import { foldText } from '@payables/domain';
import { isAmount } from './amounts.ts';
import { isDate } from './dates.ts';
import { UnreadableFile } from '../table.ts';

/** Places in a row, or -1. */
export type Columns = Record<'date' | 'merchant' | 'amount' | 'debit' | 'credit' | 'direction', number>;

export const DIRECTION = /^(debit|credit|dr|cr|d|c)$/i;
const SAMPLE_ROWS = 200;

/** Headings name the columns where they can; the cells do otherwise. */
export function findColumns(header: string[], dated: string[][]): Columns {
  const sample = dated.slice(0, SAMPLE_ROWS);
  const names = header.map((name) => foldText(name).replaceAll('_', ' '));
  const places = Array.from({ length: Math.max(...sample.map((row) => row.length)) }, (_, place) => place);
  const cellsAt = (place: number) => sample.map((row) => row[place] ?? '');
  const mostly = (test: (cell: string) => boolean) =>
    places.filter((place) => cellsAt(place).filter(test).length * 2 > sample.length);
  const named = (among: number[], ...patterns: RegExp[]) =>
    patterns.flatMap((pattern) => among.filter((place) => pattern.test(names[place] ?? '')))[0];

  const dates = mostly(isDate);
  const figures = mostly((cell) => !cell || isAmount(cell));
  const debit = named(figures, /^(debit|withdrawal|paid out|money out|charge|soll)/) ?? -1;
  const credit = named(figures, /^(credit|deposit|paid in|money in|payment|haben)/) ?? -1;
  const isSplit = debit >= 0 && credit >= 0;
  const decimals = mostly((cell) => isAmount(cell) && /\d[.,]\d/.test(cell)).filter(
    (place) => !/balance|saldo|solde/.test(names[place] ?? ''),
  );
  const amount = isSplit
    ? -1
    : (named(figures, /^bill.* amount/, /^(amount|betrag|montant|importe|bedrag)/) ??
      (decimals.length === 1 ? decimals[0] : undefined));
  const date =
    named(dates, /^trans|belegdatum|purchase/) ??
    dates.find((place) => cellsAt(place).some((cell) => /\D/.test(cell))) ??
    dates[0];
  const letters = (place: number) => [...new Set(cellsAt(place))].join('').replace(/\P{L}/gu, '').length;
  const merchant =
    named(places, /^(merchant|payee)( name)?$/, /^desc|beschreibung|details|libelle|concepto/) ??
    [...places].sort((a, b) => letters(b) - letters(a))[0];
  if (date === undefined || amount === undefined || merchant === undefined) {
    throw new UnreadableFile(
      'The columns are not clear. Head them Date, Description and Amount (or Debit and Credit).',
    );
  }
  return { date, merchant, amount, debit, credit, direction: mostly((cell) => DIRECTION.test(cell))[0] ?? -1 };
}
