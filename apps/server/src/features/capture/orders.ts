import type { OrderStatus } from '@payables/domain';
import type { DocumentReading } from '@payables/reader';
import { fromJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import { type CandidateOrder, findOrderByLines, printedSequence } from './find-order.ts';

const FINISHED: OrderStatus[] = ['closed', 'cancelled'];
const MAX_CANDIDATES = 200;

/** An order takes invoices from its first approval, also while a revision of it waits. */
function asOpen({ id, number, vendorId, currency, status, approvedLines, billed }: OrderRow): CandidateOrder[] {
  if (!approvedLines || FINISHED.includes(status)) return [];
  return [{ id, number, vendorId, currency, lines: fromJson(approvedLines), billed: fromJson(billed) }];
}

/** The open PO that an invoice bills: the one whose number it prints, or else the one that its lines fit. */
export async function findOrder({ db }: CompanyScope, reading: DocumentReading, vendorId: string | undefined) {
  const { lines = [], poNumber, currency, evidence, mentions = [] } = reading;
  const orders = db.selectFrom('purchaseOrders').selectAll();
  const sequence = printedSequence(poNumber);
  const named = sequence === undefined ? undefined : await orders.where('sequence', '=', sequence).executeTakeFirst();

  if (named && named.vendorId === vendorId) {
    // Where the named order is closed, a look-alike must not stand in for it.
    const [order] = asOpen(named);
    return order && { order, evidence: evidence.poNumber ?? { sure: false } };
  }
  if (!vendorId) {
    // A logo may hide the name. The number and the lines together still point to the vendor.
    const found = named && findOrderByLines(lines, asOpen(named));
    return found && { order: found.order, evidence: { ...evidence.poNumber, sure: false } };
  }
  const rows = await orders
    .where('vendorId', '=', vendorId)
    .where('status', 'not in', FINISHED)
    .where('approvedLines', 'is not', null)
    .orderBy('sequence', 'desc')
    .limit(MAX_CANDIDATES)
    .execute();
  const oldestFirst = rows.flatMap(asOpen).reverse();
  const possible = oldestFirst.filter((order) => !evidence.currency?.sure || order.currency === currency);
  // The number of an open order counts under any label, but not as bare digits, which could be anything.
  for (const { value, page, box } of mentions.filter(({ value }) => /^p[o0]/i.test(value))) {
    const order = possible.find(({ number }) => printedSequence(number) === printedSequence(value));
    if (order) return { order, evidence: { sure: false, page, box } };
  }
  const found = findOrderByLines(lines, possible);
  return found && { order: found.order, evidence: { ...evidence.lines, sure: found.sure } };
}
