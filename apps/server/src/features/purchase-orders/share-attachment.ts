import { receiptsLinkedTo } from '#features/receipts';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import { notFound } from '#platform/errors';
import type { Tx } from '#platform/write';
import { loadOrder, readOrder } from './queries.ts';

/** Starts no revision, so that a file shared by mistake can be taken back at once. */
export async function shareAttachment(tx: Tx, id: string, receiptId: string, shared: boolean) {
  const order = await loadOrder(tx, id);
  const receipt = (await receiptsLinkedTo(tx, [id])).find((attached) => attached.id === receiptId);
  if (!receipt) throw notFound('attachment');
  const before = fromJson(order.sharedIds);
  if (before.includes(receiptId) === shared) return readOrder(tx, id);

  const sharedIds = toJson(shared ? [...before, receiptId] : before.filter((other) => other !== receiptId));
  await tx.db.updateTable('purchaseOrders').set({ sharedIds }).where('id', '=', id).execute();
  await audit(tx, {
    refType: 'purchase_order',
    refId: id,
    action: shared ? 'purchase_order.attachment_shared' : 'purchase_order.attachment_unshared',
    summary: `${shared ? 'Shared' : 'Stopped sharing'} ${receipt.merchant || 'an attachment'} with the vendor`,
  });
  return readOrder(tx, id);
}
