// What a PO adds to the approval steps that it shares with invoices and expenses.
import { revisionFaults } from '@payables/domain';
import { rematchOrder } from '#features/matching';
import { fromJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import { refuseIfAny } from '#platform/errors';
import type { Tx } from '#platform/write';
import { linesInForce, progressColumns } from './order-lines.ts';
import { requireActiveVendor } from './order-vendor.ts';
import { keepRevision } from './revisions.ts';

/** Invoices keep arriving while a revision is open, so this is asked at each of its steps. */
export const requireSoundRevision = (order: OrderRow) =>
  refuseIfAny(revisionFaults(linesInForce(order), fromJson(order.lines)));

export async function checkSubmit(tx: Tx, order: OrderRow) {
  if (!order.approvedLines) await requireActiveVendor(tx, order.vendorId);
  requireSoundRevision(order);
}

export async function putInForce(tx: Tx, order: OrderRow) {
  if (order.status !== 'approved') return;
  requireSoundRevision(order);
  await tx.db
    .updateTable('purchaseOrders')
    .set({ approvedLines: order.lines, ...progressColumns({ ...order, approvedLines: order.lines }) })
    .where('id', '=', order.id)
    .execute();
  await keepRevision(tx, order);
  await rematchOrder(tx, order.id);
}
