import { isCurrency } from '@payables/domain';
import { UnreadableFile } from '../table.ts';
import type { Choose } from './choices.ts';

const WITH_POINT = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/;
const SIGN = /[A-Z]{0,2}\p{Sc}|(?<!\p{L})(?:[Kk]r\.?|Fr\.|Rs\.?|zł|Kč|Ft|lei|TL|RM|R)(?!\p{L})|円/gu;
const CODE = /(?<!\p{L})[A-Z]{3}(?!\p{L})/gu;
const SIDE = /(?<=[\d)\s])(CR|DR|DB|[CDSH])\.?$/i;
const FIGURE = /^([-−–+(]?)([\d.,]*\d)(?:[.,]-{1,2}|(E[-+]\d\d))?([-−+)]?)$/;
/** Only the signs that one currency has to itself. */
const CURRENCY_SIGNS = { '€': 'EUR', '£': 'GBP', '₹': 'INR', R$: 'BRL', US$: 'USD', zł: 'PLN', Kč: 'CZK', '₺': 'TRY' };

/** The "CR" of "12.50 CR". */
export const sideOf = (cell: string) => SIDE.exec(cell)?.[1];

/** The currency that an amount or a heading names. */
export const currencyIn = (text: string) =>
  text.match(CODE)?.find(isCurrency) ?? Object.entries(CURRENCY_SIGNS).find(([sign]) => text.includes(sign))?.[1];

export function amountFrom(cell: string, comma: boolean) {
  if (cell.length > 40) return undefined;
  const figure = cell
    .normalize('NFKC')
    .replace(SIDE, '')
    .replace(CODE, (code) => (isCurrency(code) ? '' : code))
    .replace(SIGN, '')
    .replace(/[\s'’]/g, '');
  const [, before = '', digits = '', exponent = '', after = ''] = FIGURE.exec(figure) ?? [];
  if (!digits || !(comma ? WITH_COMMA : WITH_POINT).test(digits)) return undefined;
  const written = Number(
    (comma ? digits.replaceAll('.', '').replace(',', '.') : digits.replaceAll(',', '')) + exponent,
  );
  // A spreadsheet may save 12.3 as 12.299999999999999.
  const size = Number(written.toPrecision(15));
  return /[^+]/.test(before + after) ? -size : size;
}

/** Under either decimal mark. Enough to tell columns apart, before the mark is decided. */
export const roughAmount = (cell: string) => amountFrom(cell, false) ?? amountFrom(cell, true);

export const isAmount = (cell: string) => roughAmount(cell) !== undefined;

/** How banks write nothing in a column of amounts. */
export const isBlank = (cell: string) => /^[-–—]*$/.test(cell);

export function hasDecimalComma(cells: string[], choose: Choose) {
  const readings = cells.map((cell) => ({ cell, point: amountFrom(cell, false), comma: amountFrom(cell, true) }));
  const pointOnly = readings.find(({ point, comma }) => point !== undefined && comma === undefined);
  const commaOnly = readings.find(({ point, comma }) => comma !== undefined && point === undefined);
  if (pointOnly && commaOnly)
    throw new UnreadableFile(
      `This file mixes decimal marks: ${pointOnly.cell} and ${commaOnly.cell}. Export it again.`,
    );
  if (pointOnly || commaOnly) return !!commaOnly;
  const doubt = readings.find(({ point, comma }) => point !== comma);
  return !!doubt && choose('decimalMark', `In ${doubt.cell}, is the decimal mark a point or a comma?`) === 'comma';
}
