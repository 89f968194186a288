import {
  foldText,
  linesTotal,
  sumMoney,
  sumQty,
  toAmount,
  toMoney,
  unexplainedAmount,
  type Invoice,
  type InvoiceBody,
  type InvoiceKind,
  type InvoiceLine,
  type InvoiceReading,
  type MatchException,
  type PricedLine,
  type PurchaseOrder,
} from '@payables/domain';

type Figure = number | null | undefined;

export interface LineForm {
  id?: string;
  desc: string;
  qty: Figure;
  unitPrice: Figure;
  poLineId: string | null;
  accountCode: string;
}

export interface InvoiceForm {
  kind: InvoiceKind;
  vendorId: string | null;
  number: string;
  issueDate: string | null;
  dueDate: string | null;
  currency: string;
  fxRate: Figure;
  poId: string | null;
  lines: LineForm[];
  tax: Figure;
  /** Left blank, the total is lines + tax. */
  total: Figure;
  iban?: string;
  /** The document's pages or files, in order. */
  fileKeys: string[];
}

export const blankLine: LineForm = { desc: '', qty: 1, unitPrice: null, poLineId: null, accountCode: '' };

export const blankForm = (currency: string): InvoiceForm => ({
  kind: 'invoice',
  vendorId: null,
  number: '',
  issueDate: null,
  dueDate: null,
  currency,
  fxRate: null,
  poId: null,
  lines: [],
  tax: null,
  total: null,
  fileKeys: [],
});

export function formOf(invoice: Invoice): InvoiceForm {
  const { kind, vendorId, issueDate, dueDate, currency, fxRate, poId } = invoice;
  return {
    kind,
    vendorId,
    number: invoice.number ?? '',
    issueDate,
    dueDate,
    currency,
    fxRate,
    poId,
    lines: invoice.lines.map(({ id, desc, qty, unitPrice, poLineId, accountCode }) => ({
      id,
      desc,
      qty,
      unitPrice,
      poLineId,
      accountCode: accountCode ?? '',
    })),
    tax: invoice.tax || null,
    total: invoice.total || null,
    fileKeys: invoice.imageId ? [invoice.imageId, ...invoice.extraImageIds] : [],
  };
}

/** What a credit note must say to put one line's exception right. Only goods that are given back keep their PO line. */
function creditFor({ qty, unitPrice, poLineId, match: { po } }: InvoiceLine, exception?: MatchException['code']) {
  if (po && exception === 'price') return { qty, unitPrice: po.priceDifference, poLineId: null };
  if (po && exception === 'quantity')
    return { qty: Math.min(qty, sumQty([po.billedBeforeQty, qty, -po.receivedQty])), unitPrice, poLineId };
  return { qty, unitPrice, poLineId };
}

/** Starts as a credit for one kind of exception, or for the whole invoice. The blank total follows the lines. */
export function creditNoteFor(invoice: Invoice, today: string, exception?: MatchException['code']): InvoiceForm {
  const lines = invoice.lines
    .filter(({ match }) => !exception || match.reasons.some(({ code }) => code === exception))
    .map((line) => ({ desc: line.desc, accountCode: line.accountCode ?? '', ...creditFor(line, exception) }));
  const tax = exception ? null : invoice.tax || null;
  const dates = { issueDate: today, dueDate: today };
  return { ...formOf(invoice), ...dates, kind: 'credit_note', number: '', fileKeys: [], lines, tax, total: null };
}

/** What is still to be billed on a PO: the goods received, or the goods ordered while none have arrived. */
export const unbilledLines = (order: PurchaseOrder): LineForm[] =>
  order.lines
    .map(({ id, desc, qty, unitPrice, accountCode, receivedQty, billedQty }) => ({
      desc,
      qty: sumQty([order.lines.some((line) => line.receivedQty > 0) ? receivedQty : qty, -billedQty]),
      unitPrice,
      poLineId: id,
      accountCode: accountCode ?? '',
    }))
    .filter(({ qty }) => qty > 0);

const READ_FIELDS = ['kind', 'vendorId', 'number', 'issueDate', 'dueDate', 'currency', 'tax', 'total', 'iban'] as const;

/** The values of a reading that may go into the form: only those for fields that still are as they started. */
export function valuesFromReading(reading: InvoiceReading, now: InvoiceForm, start: InvoiceForm): Partial<InvoiceForm> {
  const values: Partial<InvoiceForm> = Object.fromEntries(
    READ_FIELDS.filter((name) => reading[name] !== undefined && (now[name] ?? '') === (start[name] ?? '')).map(
      (name) => [name, reading[name]],
    ),
  );
  const sameVendor = !now.vendorId || now.vendorId === reading.vendorId;
  if (reading.poId && !now.poId && sameVendor) values.poId = reading.poId;
  if (reading.lines?.length && now.lines.length === 0) {
    const sameOrder = (values.poId ?? now.poId) === reading.poId;
    values.lines = reading.lines.map(({ poLineId, ...line }) => ({
      ...line,
      poLineId: (sameOrder && poLineId) || null,
      accountCode: '',
    }));
  }
  return values;
}

/** `now`, with what changed from `before` to `after` in the fields that still are as `before`. */
export function withChanges(now: InvoiceForm, before: InvoiceForm, after: InvoiceForm): InvoiceForm {
  const isUntouched = (name: keyof InvoiceForm) =>
    JSON.stringify(now[name] || null) === JSON.stringify(before[name] || null);
  const names = (Object.keys(after) as (keyof InvoiceForm)[]).filter(isUntouched);
  const merged: InvoiceForm = { ...now, ...Object.fromEntries(names.map((name) => [name, after[name]])) };
  if (merged.vendorId !== after.vendorId) merged.poId = now.poId;
  if (merged.poId === after.poId || !isUntouched('lines')) return merged;
  return { ...merged, lines: merged.lines.map((line) => ({ ...line, poLineId: null })) };
}

const SUGGESTED = 3;

/** The PO lines that an unlinked line may bill, the likeliest first. */
export function suggestLinks(line: LineForm, lines: LineForm[], order: PurchaseOrder) {
  const taken = new Set(lines.map(({ poLineId }) => poLineId));
  const words = foldText(line.desc)
    .split(/\W+/)
    .filter((word) => word.length > 2);
  const fit = ({ desc, unitPrice }: PurchaseOrder['lines'][number]) =>
    words.filter((word) => foldText(desc).includes(word)).length + (unitPrice === line.unitPrice ? 2 : 0);
  return order.lines
    .filter(({ id }) => !taken.has(id))
    .map((ordered) => ({ ordered, fit: fit(ordered) }))
    .sort((a, b) => b.fit - a.fit)
    .slice(0, SUGGESTED)
    .map(({ ordered }) => ordered);
}

export const isFigure = (figure: Figure): figure is number => Number.isFinite(figure);
const orZero = (figure: Figure) => (isFigure(figure) ? figure : 0);
const priced = ({ qty, unitPrice }: LineForm): PricedLine => ({ qty: orZero(qty), unitPrice: orZero(unitPrice) });

export const amountOfLines = (lines: LineForm[], currency: string) =>
  toAmount(linesTotal(lines.map(priced), currency), currency);

export const linesPlusTax = ({ lines, tax, currency }: Pick<InvoiceForm, 'lines' | 'tax' | 'currency'>) =>
  toAmount(sumMoney([linesTotal(lines.map(priced), currency), toMoney(orZero(tax), currency)]), currency);

/** What the total has beyond lines + tax, or 0 within the rounding that the server allows. */
export function differenceOf({ lines, tax, total, currency }: InvoiceForm): number {
  if (orZero(total) === 0) return 0;
  const difference = unexplainedAmount({
    lines: lines.map((line) => ({ ...priced(line), poLineId: null })),
    tax: toMoney(orZero(tax), currency),
    total: toMoney(orZero(total), currency),
    currency,
  });
  return Math.abs(difference) > lines.length ? toAmount(difference, currency) : 0;
}

/** The request for these values, still to be checked by `invoiceBody`: a blank figure on a line becomes NaN. */
export const bodyOf = ({ fileKeys, ...form }: InvoiceForm, baseCurrency: string): InvoiceBody => ({
  ...form,
  imageId: fileKeys[0] ?? null,
  extraImageIds: fileKeys.slice(1),
  vendorId: form.vendorId || null,
  number: form.number.trim() || null,
  issueDate: form.issueDate || null,
  dueDate: form.dueDate || null,
  fxRate: form.currency === baseCurrency ? null : (form.fxRate ?? null),
  lines: form.lines.map((line) => ({
    ...line,
    qty: line.qty ?? NaN,
    unitPrice: line.unitPrice ?? NaN,
    poLineId: form.poId ? line.poLineId : null,
    accountCode: line.accountCode.trim() || null,
  })),
  tax: form.tax ?? 0,
  total: form.total ?? Math.max(0, linesPlusTax(form)),
});
