import { hasActivity } from '@payables/domain';
import { closeApproval } from '#features/approvals';
import { rematchOrder } from '#features/matching';
import { linkReceipts } from '#features/receipts';
import { audit } from '#platform/audit';
import type { OrderRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import type { Tx } from '#platform/write';
import { linesInForce } from './order-lines.ts';
import { endLinks } from './portal-links.ts';
import { loadOrder, readOrder } from './queries.ts';
import { columnsInForce } from './revisions.ts';

async function loadUnended(tx: Tx, id: string) {
  const order = await loadOrder(tx, id);
  if (order.status === 'closed' || order.status === 'cancelled')
    throw broken('already_ended', `This PO is already ${order.status}.`);
  return order;
}

async function endOrder(tx: Tx, order: OrderRow, status: 'closed' | 'cancelled', reason: string) {
  // A revision that was never approved lapses.
  const inForce = await columnsInForce(tx, order);
  await tx.db
    .updateTable('purchaseOrders')
    .set({ ...inForce, status, awaitedBy: null, version: order.version + 1 })
    .where('id', '=', order.id)
    .execute();
  await closeApproval(tx, order.id);
  await audit(tx, {
    refType: 'purchase_order',
    refId: order.id,
    action: `purchase_order.${status}`,
    summary: `${status === 'closed' ? 'Closed' : 'Cancelled'} ${order.number}: ${reason}`,
  });
}

/** A live invoice counts even where none of its lines is linked to the PO's. */
const hasLiveInvoice = async ({ db }: Tx, poId: string) =>
  !!(await db
    .selectFrom('invoices')
    .select('id')
    .where('poId', '=', poId)
    .where('liveNumber', 'is not', null)
    .limit(1)
    .executeTakeFirst());

export async function cancelOrder(tx: Tx, id: string, reason: string) {
  const order = await loadUnended(tx, id);
  if (linesInForce(order).some(hasActivity) || (await hasLiveInvoice(tx, id)))
    throw broken('has_activity', 'Something is already received or billed on this PO, so it cannot be cancelled.');
  await endOrder(tx, order, 'cancelled', reason);
  await endLinks(tx, id);
  // Its receipts go back to the gallery, since a cancelled PO can no longer be edited to free them.
  await linkReceipts(tx, { type: 'purchase_order', id }, [], 'attachmentIds');
  await rematchOrder(tx, id);
  return readOrder(tx, id);
}

export async function closeOrder(tx: Tx, id: string, reason: string) {
  const order = await loadUnended(tx, id);
  if (!order.approvedLines) throw broken('not_approved', 'This PO was never approved. Cancel it instead.');
  await endOrder(tx, order, 'closed', reason);
  return readOrder(tx, id);
}
