import { invoiceNumberKey } from '@payables/domain';
import { linkLines, type OrderLines, type ReadLine } from './link-lines.ts';

export interface CandidateOrder extends OrderLines {
  id: string;
  number: string;
  vendorId: string;
  currency: string;
}

/** The digits of "PO-0007", "P0 7" or a bare "7", which all name the same order. */
export function printedSequence(printed = ''): number | undefined {
  const digits = /^(?:p ?o ?)?(\d{1,9})$/.exec(invoiceNumberKey(printed.replace(/^P0/i, 'PO')))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** The order that most of an invoice's lines fit. Of equal ones, such as repeat orders, the first given wins. */
export function findOrderByLines(lines: ReadLine[], orders: CandidateOrder[]) {
  const charged = lines.filter(({ unitPrice }) => unitPrice > 0);
  const [best, next] = orders
    .map((order) => {
      const links = linkLines(charged, order).flatMap((link) => link ?? []);
      const unbilled = links.filter(({ ordered }) => (order.billed[ordered.id] ?? 0) < ordered.qty);
      return { order, linked: unbilled.length, fit: unbilled.reduce((sum, { fit }) => sum + fit, 0) };
    })
    .filter(({ linked }) => linked > 0 && linked * 2 >= charged.length)
    .sort((a, b) => b.fit - a.fit);
  if (!best) return undefined;
  return { order: best.order, sure: !next && best.linked === charged.length && best.fit >= 1.2 * best.linked };
}
