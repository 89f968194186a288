import { isOpenOrder, type orderPatch, spellMoney } from '@payables/domain';
import type * as z from 'zod';
import { addAuthor, rateFor } from '#features/approvals';
import { linkReceipts, receiptsLinkedTo } from '#features/receipts';
import { audit, changesBetween } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import { broken, requireVersion } from '#platform/errors';
import type { Tx } from '#platform/write';
import { requireSoundRevision } from './approval-steps.ts';
import { composeLines, orderTotal } from './order-lines.ts';
import { requireActiveVendor, vendorNames } from './order-vendor.ts';
import { endLinks } from './portal-links.ts';
import { loadOrder, readOrder } from './queries.ts';

type Patch = z.infer<typeof orderPatch>;

/** Editing an approved PO starts a revision, which needs approval again. Saving it unchanged does not. */
export async function editOrder(tx: Tx, id: string, patch: Patch) {
  const order = await loadOrder(tx, id);
  requireVersion(order, patch.version);
  const revises = isOpenOrder(order.status);
  if (order.status === 'pending') throw broken('frozen', 'A submitted PO cannot be edited. Recall it first.');
  if (order.status !== 'draft' && !revises) throw broken('frozen', `This PO is ${order.status} and cannot be edited.`);

  const columns = await editedColumns(tx, order, patch);
  const edited = { ...order, ...columns };
  requireSoundRevision(edited);
  const attached = (await receiptsLinkedTo(tx, [id])).map((receipt) => receipt.id);
  const attachments = [...new Set(patch.attachmentIds ?? attached)].sort();
  const isSame = Object.entries(columns).every(([column, value]) => order[column as keyof OrderRow] === value);
  if (isSame && attachments.join() === attached.join()) return readOrder(tx, id);

  const revision = order.revision + (revises ? 1 : 0);
  const sharedIds = toJson(fromJson(order.sharedIds).filter((shared) => attachments.includes(shared)));
  if (revises) await endLinks(tx, id);
  await tx.db
    .updateTable('purchaseOrders')
    .set({ ...columns, sharedIds, status: 'draft', revision, version: order.version + 1 })
    .where('id', '=', id)
    .execute();
  await addAuthor(tx, id);
  await linkReceipts(tx, { type: 'purchase_order', id }, attachments, 'attachmentIds');
  await audit(tx, {
    refType: 'purchase_order',
    refId: id,
    action: revises ? 'purchase_order.revised' : 'purchase_order.edited',
    summary: revises ? `Started revision ${revision} of ${order.number}` : `Edited ${order.number}`,
    changes: changesBetween(await shown(tx, order, attached), await shown(tx, edited, attachments)),
  });
  return readOrder(tx, id);
}

async function editedColumns(tx: Tx, order: OrderRow, patch: Patch) {
  const { vendorId = order.vendorId, currency = order.currency, deliveryDate = order.deliveryDate } = patch;
  // A rate belongs to the currency that it was entered for.
  const { fxRate = currency === order.currency ? order.fxRate : null } = patch;
  const footing = { vendorId, currency, fxRate: rateFor(tx, currency, fxRate) };
  // Invoices, accruals and the forecast go on using the approved lines, which were agreed on this footing.
  const moved = (['vendorId', 'currency', 'fxRate'] as const).find((field) => footing[field] !== order[field]);
  if (order.approvedLines && moved)
    throw broken('frozen', 'A revision keeps its vendor, currency and rate. Raise a new PO instead.', moved);
  if (vendorId !== order.vendorId) await requireActiveVendor(tx, vendorId);
  const lines = patch.lines ? composeLines(patch.lines, fromJson(order.lines)) : fromJson(order.lines);
  const { deliveryAddress = order.deliveryAddress, vendorNote = order.vendorNote } = patch;
  return {
    ...footing,
    deliveryDate,
    deliveryAddress: deliveryAddress || null,
    vendorNote: vendorNote || null,
    lines: toJson(lines),
    total: orderTotal(lines, currency),
  };
}

async function shown(tx: Tx, order: OrderRow, attachments: string[]) {
  const lines = fromJson(order.lines).map(({ desc, qty, unitPrice, accountCode }, index): [string, string] => [
    `Line ${index + 1}`,
    `${desc}, ${qty} × ${unitPrice}${accountCode ? `, account ${accountCode}` : ''}`,
  ]);
  return {
    Vendor: (await vendorNames(tx, [order.vendorId]))(order.vendorId),
    Delivery: order.deliveryDate,
    Address: order.deliveryAddress,
    Note: order.vendorNote,
    Rate: order.fxRate,
    ...Object.fromEntries(lines),
    Total: spellMoney(order.total, order.currency),
    Attachments: attachments.length,
  };
}
