import {
  addQuantities,
  deliveryStatus,
  type OrderBody,
  type OrderedLine,
  type OrderLine,
  linesTotal,
  MAX_TOTAL,
  toAmount,
} from '@payables/domain';
import { fromJson, type Json } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Scope } from '#platform/scope';

export function withProgress(order: OrderRow, lines: Json<OrderedLine[]>): OrderLine[] {
  const received = fromJson(order.received);
  const billed = fromJson(order.billed);
  return fromJson(lines).map((line) => ({
    ...line,
    receivedQty: received[line.id] ?? 0,
    billedQty: Math.max(billed[line.id] ?? 0, 0),
  }));
}

export async function paidQuantities({ db }: Scope, orderIds: string[]) {
  if (orderIds.length === 0) return {};
  // The status is not in the query, where it would tempt SQLite to walk every paid invoice.
  const invoices = await db.selectFrom('invoices').select(['status', 'lines']).where('poId', 'in', orderIds).execute();
  return addQuantities(
    {},
    invoices.flatMap(({ status, lines }) => (status === 'paid' ? fromJson(lines) : [])),
  );
}

/** The last approved revision, which deliveries and invoices count against. Empty until the first approval. */
export const linesInForce = (order: OrderRow) => (order.approvedLines ? withProgress(order, order.approvedLines) : []);

/** What follows from the goods that have arrived on an approved PO. */
export function progressColumns(order: OrderRow, wasSent = false) {
  const status = deliveryStatus(linesInForce(order), wasSent);
  return { status, awaitedBy: status === 'received' ? null : order.deliveryDate };
}

/** A line keeps its id, since goods receipts and invoices point at it. */
export function composeLines(entered: OrderBody['lines'], existing: readonly OrderedLine[] = []): OrderedLine[] {
  const unclaimed = new Map(existing.map((line) => [line.id, line]));
  return entered.map(({ id, desc, qty, unitPrice, accountCode }, index) => {
    const kept = id === undefined ? undefined : unclaimed.get(id);
    if (kept) unclaimed.delete(kept.id);
    else if (id && existing.length > 0) throw broken('not_on_po', 'This line is not on the PO.', `lines.${index}.id`);
    const code = accountCode === undefined ? kept?.accountCode : accountCode;
    return { id: kept?.id ?? newId(), desc, qty, unitPrice, accountCode: code || null };
  });
}

export function orderTotal(lines: readonly OrderedLine[], currency: string) {
  const total = linesTotal(lines, currency);
  if (toAmount(total, currency) > MAX_TOTAL) throw broken('too_large', 'The total is too large.', 'lines');
  return total;
}
