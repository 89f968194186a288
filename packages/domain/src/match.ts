// The three-way match: what is billed, against what was ordered and what was received.
import Big from 'big.js';
import type { MatchStatus } from './approvals.ts';
import type { BilledLine, InvoiceKind, LineMatch, MatchException } from './invoices.ts';
import { linesTotal, type MinorUnits, NO_MONEY, spellMoney, sumMoney, sumQty, toAmount, toMoney } from './money.ts';
import type { OrderedLine } from './orders.ts';

export const DEFAULT_PRICE_TOLERANCE_PERCENT = 2;
const USUAL_TAX_PERCENT = 30;

/** Quantities by PO line id. */
export type Quantities = Record<string, number>;

export interface MatchedInvoice {
  kind: InvoiceKind;
  currency: string;
  lines: readonly Pick<BilledLine, 'qty' | 'unitPrice' | 'poLineId'>[];
  tax: MinorUnits;
}

export interface OrderPosition {
  /** The last approved revision. */
  lines: readonly OrderedLine[];
  received: Quantities;
  /** On live invoices submitted earlier, less what approved credit notes freed. */
  billedBefore: Quantities;
  tolerancePercent: number;
}

export interface MatchResult {
  status: MatchStatus;
  lines: LineMatch[];
  invoiceExceptions: MatchException[];
}

export const exceptionsOf = (match: MatchResult) => [
  ...match.lines.flatMap((line) => line.reasons),
  ...match.invoiceExceptions,
];

export const moneyAtStake = (match: MatchResult, currency: string) =>
  sumMoney(exceptionsOf(match).map(({ atStake }) => toMoney(atStake, currency)));

/** Adds each linked line's quantity to `quantities`, or with `sign` -1 takes it away. */
export function addQuantities(
  quantities: Quantities,
  lines: readonly { poLineId: string | null; qty: number }[],
  sign = 1,
) {
  const sums = { ...quantities };
  for (const { poLineId, qty } of lines) if (poLineId) sums[poLineId] = sumQty([sums[poLineId] ?? 0, sign * qty]);
  return sums;
}

export const isTaxHigh = ({ lines, tax, currency }: MatchedInvoice) =>
  tax > 0 && new Big(tax).times(100).gt(new Big(linesTotal(lines, currency)).times(USUAL_TAX_PERCENT));

export function matchInvoice(invoice: MatchedInvoice, order: OrderPosition | null): MatchResult {
  if (!order || invoice.kind === 'credit_note') {
    return { status: 'none', lines: invoice.lines.map(() => ({ reasons: [], po: null })), invoiceExceptions: [] };
  }
  const { currency } = invoice;
  const orderedLines = new Map(order.lines.map((line) => [line.id, line]));
  const billedSoFar = { ...order.billedBefore };

  const lines = invoice.lines.map((line): LineMatch => {
    const ordered = line.poLineId ? orderedLines.get(line.poLineId) : undefined;
    if (!ordered) return { reasons: checkUnordered(linesTotal([line], currency), currency), po: null };
    const po = {
      desc: ordered.desc,
      orderedQty: ordered.qty,
      receivedQty: order.received[ordered.id] ?? 0,
      billedBeforeQty: billedSoFar[ordered.id] ?? 0,
      unitPrice: ordered.unitPrice,
      priceDifference: new Big(line.unitPrice).minus(ordered.unitPrice).toNumber(),
    };
    billedSoFar[ordered.id] = sumQty([po.billedBeforeQty, line.qty]);
    return {
      po,
      reasons: [...checkQuantity(line, po, currency), ...checkPrice(line, po, order.tolerancePercent, currency)],
    };
  });

  const invoiceExceptions = checkTax(invoice);
  const clean = invoiceExceptions.length === 0 && lines.every(({ reasons }) => reasons.length === 0);
  return { status: clean ? 'matched' : 'exception', lines, invoiceExceptions };
}

type Line = MatchedInvoice['lines'][number];
type Position = NonNullable<LineMatch['po']>;

function raise(code: MatchException['code'], atStake: MinorUnits, currency: string, tell: (money: string) => string) {
  return [{ code, atStake: toAmount(atStake, currency), message: tell(spellMoney(atStake, currency)) }];
}

function checkQuantity({ qty, unitPrice }: Line, po: Position, currency: string) {
  const billed = sumQty([po.billedBeforeQty, qty]);
  if (billed <= po.receivedQty) return [];
  const ahead = Math.min(qty, sumQty([billed, -po.receivedQty]));
  const earlier = po.billedBeforeQty > 0 ? ` (${po.billedBeforeQty} of them earlier)` : '';
  return raise(
    'quantity',
    linesTotal([{ qty: ahead, unitPrice: Math.abs(unitPrice) }], currency),
    currency,
    (money) =>
      `${billed} billed${earlier}, ${po.receivedQty} received: ${money} ahead of delivery. Ask for the goods receipt, or for a credit note.`,
  );
}

export const isAgreedPrice = (billed: number, ordered: number, tolerancePercent: number) =>
  new Big(billed).minus(ordered).abs().times(100).lte(new Big(ordered).times(tolerancePercent));

function checkPrice({ qty, unitPrice }: Line, po: Position, tolerancePercent: number, currency: string) {
  if (isAgreedPrice(unitPrice, po.unitPrice, tolerancePercent)) return [];
  const difference = new Big(unitPrice).minus(po.unitPrice).abs();
  const [direction, wayOut] = unitPrice > po.unitPrice ? ['more', 'Ask for a credit note'] : ['less', 'Check the line'];
  return raise(
    'price',
    toMoney(difference.times(qty), currency),
    currency,
    (money) =>
      `Billed at ${unitPrice}, ordered at ${po.unitPrice}: ${money} ${direction} than agreed. ${wayOut}, or revise the PO.`,
  );
}

function checkUnordered(amount: MinorUnits, currency: string) {
  if (amount <= NO_MONEY) return [];
  return raise(
    'not_on_po',
    amount,
    currency,
    (money) => `${money} is not on the PO. Link the line to a PO line, or revise the PO.`,
  );
}

function checkTax(invoice: MatchedInvoice) {
  if (!isTaxHigh(invoice)) return [];
  return raise(
    'tax',
    invoice.tax,
    invoice.currency,
    (money) => `Tax of ${money} is over ${USUAL_TAX_PERCENT}% of the lines. Check it, or ask for a corrected invoice.`,
  );
}

/** The exceptions that an approver was shown when they overrode: money at stake by line and code. */
export type Override = Record<string, number>;

export const overrideFor = (match: MatchResult): Override =>
  Object.fromEntries(
    [...match.lines.map(({ reasons }) => reasons), match.invoiceExceptions].flatMap((reasons, position) =>
      reasons.map(({ code, atStake }) => [`${position}:${code}`, atStake]),
    ),
  );

/** What is left of an override. It does not outlive what it covered: an exception that comes back is a new one. */
export const narrowOverride = (match: MatchResult, override: Override): Override =>
  Object.fromEntries(
    Object.entries(overrideFor(match)).flatMap(([exception, atStake]) => {
      const covered = override[exception];
      return covered === undefined ? [] : [[exception, Math.min(covered, atStake)]];
    }),
  );

/** An override goes on covering an exception that shrinks, but not one that grows or is new. */
export const needsOverride = (match: MatchResult, override: Override) =>
  Object.entries(overrideFor(match)).some(([exception, atStake]) => atStake > (override[exception] ?? -1));
