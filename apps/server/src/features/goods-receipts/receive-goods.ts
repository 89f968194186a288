import { addQuantities, type GoodsReceiptBody, goodsReceiptFaults } from '@payables/domain';
import { rematchOrder } from '#features/matching';
import { requireUploads } from '#features/media';
import {
  awaitsRevision,
  columnsInForce,
  latestLink,
  linesInForce,
  loadOrder,
  progressColumns,
  takesGoods,
} from '#features/purchase-orders';
import { audit, changesBetween } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { GoodsReceiptRow, OrderRow } from '#platform/database/tables/index';
import { broken, refuseIfAny } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { presentGoodsReceipt } from './queries.ts';

function requireOpen(order: OrderRow) {
  if (takesGoods(order)) return;
  const { status, number } = order;
  throw status === 'closed' || status === 'cancelled'
    ? broken('already_ended', `${number} is ${status}, so nothing more can be received on it.`)
    : broken('not_approved', `${number} must be approved before goods can be received.`);
}

const tally = (order: OrderRow) =>
  Object.fromEntries(linesInForce(order).map((line, index) => [`Received on line ${index + 1}`, line.receivedQty]));

/** Entries are never edited: a return or a correction is a new entry with negative quantities. */
export async function receiveGoods(tx: Tx, body: GoodsReceiptBody) {
  const order = await loadOrder(tx, body.poId);
  requireOpen(order);
  refuseIfAny(goodsReceiptFaults(linesInForce(order), body));
  if (body.photoId) await requireUploads(tx, [body.photoId], 'photoId');

  const lines = body.lines.filter(({ qty }) => qty !== 0);
  const entry: GoodsReceiptRow = {
    id: newId(),
    poId: order.id,
    lines: toJson(lines),
    photoId: body.photoId ?? null,
    reason: body.reason || null,
    receivedBy: tx.user.id,
    receivedAt: tx.now,
  };
  const after = { ...order, received: toJson(addQuantities(fromJson(order.received), lines)) };
  const wasSent = !!(await latestLink(tx, order));
  const { status, awaitedBy } = progressColumns({ ...after, ...(await columnsInForce(tx, order)) }, wasSent);
  await tx.db.insertInto('goodsReceipts').values(entry).execute();
  await tx.db
    .updateTable('purchaseOrders')
    .set({ received: after.received, awaitedBy, status: awaitsRevision(order) ? order.status : status })
    .where('id', '=', order.id)
    .execute();
  const isReturn = lines.some(({ qty }) => qty < 0);
  await audit(tx, {
    refType: 'purchase_order',
    refId: order.id,
    action: isReturn ? 'purchase_order.returned' : 'purchase_order.received',
    summary: `${isReturn ? 'Returned' : 'Received'} goods on ${order.number}${entry.reason ? `: ${entry.reason}` : ''}`,
    changes: changesBetween(tally(order), tally(after)),
  });
  await rematchOrder(tx, order.id);
  return presentGoodsReceipt(tx, entry);
}
