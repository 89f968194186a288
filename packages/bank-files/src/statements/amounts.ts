import { foldText, type StatementChoices } from '@payables/domain';
import { UnreadableFile } from '../table.ts';

const WITH_POINT = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/;
const CURRENCY = /[A-Z]{0,2}\p{Sc}|\b[A-Z]{3}\b|[\s'’]/gu;

export function amountFrom(cell: string, comma: boolean) {
  const [, before, digits = '', after] = /^([-−–+(]?)([\d.,]*\d)([-)]?)$/.exec(cell.replace(CURRENCY, '')) ?? [];
  if (!digits || !(comma ? WITH_COMMA : WITH_POINT).test(digits)) return undefined;
  const size = Number(comma ? digits.replaceAll('.', '').replace(',', '.') : digits.replaceAll(',', ''));
  return (before && before !== '+') || after ? -size : size;
}

export const isAmount = (cell: string) => (amountFrom(cell, false) ?? amountFrom(cell, true)) !== undefined;

export function hasDecimalComma(cells: string[], chosen: StatementChoices['decimalMark']) {
  const readings = cells.map((cell) => ({ cell, point: amountFrom(cell, false), comma: amountFrom(cell, true) }));
  const pointOnly = readings.find(({ point, comma }) => point !== undefined && comma === undefined);
  const commaOnly = readings.find(({ point, comma }) => comma !== undefined && point === undefined);
  if (pointOnly && commaOnly)
    throw new UnreadableFile(
      `This file mixes decimal marks: ${pointOnly.cell} and ${commaOnly.cell}. Export it again.`,
    );
  if (pointOnly || commaOnly) return !!commaOnly;
  const doubt = readings.find(({ point, comma }) => point !== comma);
  if (doubt && !chosen)
    throw new UnreadableFile(`In ${doubt.cell}, is the decimal mark a point or a comma?`, 'decimalMark');
  return chosen === 'comma';
}

const MONEY_IN =
  /^(payment|credit|return)$|payment.{0,3}(thank|received)|autopay|\b(refund|gutschrift|abono|devolucion|remboursement)\b/;
const CLEAR_SHARE = 0.75;

/** Repayments and refunds show which sign is money in. Without any, most of a statement is spending. */
export function spendingSign(rows: { amount: number; cells: string[] }[]) {
  const moved = rows.filter(({ amount }) => amount !== 0);
  const credits = moved.filter(({ cells }) => cells.some((cell) => MONEY_IN.test(foldText(cell))));
  const positiveShare = (some: typeof rows) => some.filter(({ amount }) => amount > 0).length / some.length;
  const share = credits.length > 0 ? 1 - positiveShare(credits) : positiveShare(moved);
  // Credits with the same sign as everything else say nothing.
  const oneSign = credits.length > 0 && [0, 1].includes(positiveShare(moved));
  if (!oneSign && share >= CLEAR_SHARE) return 'positive';
  if (!oneSign && share <= 1 - CLEAR_SHARE) return 'negative';
  throw new UnreadableFile('Does this file show money spent as positive or negative amounts?', 'spending');
}
