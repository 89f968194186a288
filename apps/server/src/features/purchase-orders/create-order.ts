import type { OrderBody } from '@payables/domain';
import { openApproval, rateFor } from '#features/approvals';
import { linkReceipts } from '#features/receipts';
import { audit } from '#platform/audit';
import { toJson } from '#platform/database/json';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { composeLines, orderTotal } from './order-lines.ts';
import { requireActiveVendor } from './order-vendor.ts';
import { readOrder } from './queries.ts';

const FIRST_SEQUENCE = 1001;

async function nextSequence({ db }: Tx) {
  const last = await db
    .selectFrom('purchaseOrders')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ? last.sequence + 1 : FIRST_SEQUENCE;
}

export async function createOrder(tx: Tx, body: OrderBody) {
  const { vendorId, currency, deliveryDate } = body;
  const vendor = await requireActiveVendor(tx, vendorId);
  const lines = composeLines(body.lines);
  const id = newId();
  const sequence = await nextSequence(tx);
  const number = `PO-${sequence}`;
  await tx.db
    .insertInto('purchaseOrders')
    .values({
      id,
      sequence,
      number,
      revision: 1,
      status: 'draft',
      version: 1,
      vendorId,
      currency,
      fxRate: rateFor(tx, currency, body.fxRate),
      deliveryDate,
      deliveryAddress: body.deliveryAddress || null,
      vendorNote: body.vendorNote || null,
      sharedIds: toJson([]),
      lines: toJson(lines),
      total: orderTotal(lines, currency),
      received: toJson({}),
      billed: toJson({}),
      createdBy: tx.user.id,
      createdAt: tx.now,
    })
    .execute();
  await openApproval(tx, 'purchase_order', id);
  await linkReceipts(tx, { type: 'purchase_order', id }, body.attachmentIds ?? [], 'attachmentIds');
  await audit(tx, {
    refType: 'purchase_order',
    refId: id,
    action: 'purchase_order.created',
    summary: `Created ${number} for ${vendor.name}`,
  });
  return readOrder(tx, id);
}
