import { addsUp, type InvoiceReading } from '@payables/domain';
import Big from 'big.js';
import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { sameMoney, addUp } from '../invoice/figures.ts';
import { pricedLines, type StatedInvoice, type StatedLine } from './stated-invoice.ts';

const QTY_DECIMALS = 4;
const PRICE_DECIMALS = 6;

/** Base quantities and line discounts are folded into the price, so that qty × price is the stated amount. */
function toLine({ desc = 'Item', qty: statedQty = 1, unitPrice = 0, amount }: StatedLine, sign: number) {
  const net = new Big(amount ?? new Big(statedQty).times(unitPrice)).times(sign);
  const qty = new Big(statedQty).abs().round(QTY_DECIMALS).toNumber() || 1;
  const printed = new Big(unitPrice).abs().times(net.lt(0) ? -1 : 1);
  const price = printed.times(qty).minus(net).abs().lte(0.005) ? printed : net.div(qty);
  return { desc, qty, unitPrice: price.round(PRICE_DECIMALS).toNumber() + 0 };
}

function taxOf({ taxTotals, net, total }: StatedInvoice): number {
  const gap = net === undefined || total === undefined ? undefined : total - net;
  if (taxTotals.length === 0) return gap ?? 0;
  return taxTotals.find((tax) => gap !== undefined && sameMoney(tax, gap)) ?? addUp(taxTotals);
}

function statedLines(stated: StatedInvoice, tax: number): StatedLine[] {
  const { total } = stated;
  const priced = pricedLines(stated);
  const adjustments = stated.adjustments.filter(({ amount }) => amount !== 0);
  if (priced.length === 0) {
    // Factur-X's smaller profiles state only the totals.
    return total === undefined
      ? []
      : [{ desc: 'Goods and services as invoiced', amount: new Big(total).minus(tax).toNumber() }];
  }
  const cancelOut = sameMoney(addUp(adjustments.map(({ amount }) => amount)), 0);
  return cancelOut ? priced : [...priced, ...adjustments];
}

/** A negative invoice is a credit note, and credit notes have positive figures. */
export function toReading(stated: StatedInvoice): InvoiceReading {
  const sign = (stated.total ?? 0) < 0 ? -1 : 1;
  const iban = electronicFormatIBAN(stated.iban) ?? '';
  const tax = new Big(taxOf(stated)).round(3).toNumber();
  const fields = {
    kind: stated.isCreditNote || sign < 0 ? ('credit_note' as const) : ('invoice' as const),
    vendorName: stated.seller,
    number: stated.number,
    issueDate: stated.issueDate,
    dueDate: stated.dueDate,
    currency: stated.currency,
    // Peppol requires an order reference, and has senders write NA where there is none.
    poNumber: /^n\W?a\W?$|^\W+$/i.test(stated.poNumber ?? '') ? undefined : stated.poNumber,
    iban: isValidIBAN(iban) ? iban : undefined,
    tax: tax * sign + 0,
    total: stated.total === undefined ? undefined : Math.abs(stated.total),
    amountDue: sign * (stated.prepaid ?? 0) > 0 ? Math.max(0, sign * (stated.amountDue ?? 0)) : undefined,
    lines: statedLines(stated, tax).map((line) => toLine(line, sign)),
  };
  const found = Object.entries(fields).filter(([, value]) => value !== undefined);
  return {
    ...fields,
    evidence: Object.fromEntries(found.map(([field]) => [field, { sure: field !== 'lines' || addsUp(fields) }])),
  };
}
