import { isOpenOrder } from '@payables/domain';
import { changesForVendor, linkState } from '#features/purchase-orders';
import { audit } from '#platform/audit';
import { fromJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';
import { readInvoices } from './vendor-invoices.ts';

async function sharedFiles({ db }: CompanyScope, order: OrderRow) {
  const ids = fromJson(order.sharedIds);
  if (ids.length === 0) return [];
  return db
    .selectFrom('receipts')
    .innerJoin('media', 'media.id', 'receipts.fileKey')
    .select(['receipts.id', 'receipts.merchant', 'receipts.fileKey', 'media.mediaType', 'media.size'])
    .where('receipts.linkedId', '=', order.id)
    .where('receipts.id', 'in', ids)
    .orderBy('receipts.id')
    .execute();
}

/** What the holder of one link may learn. Bank details, approvers, comments and the match are never read. */
export async function readVisit(scope: CompanyScope, linkId: string) {
  const { db, company, now, today, people } = scope;
  const link = await db.selectFrom('portalLinks').selectAll().where('id', '=', linkId).executeTakeFirstOrThrow();
  const order = await db.selectFrom('purchaseOrders').selectAll().where('id', '=', link.poId).executeTakeFirstOrThrow();
  const vendor = await db
    .selectFrom('vendors')
    .select(['name', 'terms'])
    .where('id', '=', order.vendorId)
    .executeTakeFirstOrThrow();
  const sender = (await people()).get(link.sentBy);
  return {
    link,
    order,
    today,
    invoices: await readInvoices(scope, order),
    changes: await changesForVendor(scope, order),
    files: await sharedFiles(scope, order),
    vendorName: vendor.name,
    terms: fromJson(vendor.terms),
    buyer: { name: company.name, timeZone: company.timeZone },
    contact: sender?.active ? { name: sender.name, email: sender.email } : null,
    isLive: linkState(link, order, now) === 'live',
    awaitsAnswer: isOpenOrder(order.status) && !link.acknowledgement,
  };
}
export type Visit = Awaited<ReturnType<typeof readVisit>>;

/** Only for the timeline. It changes no status and alerts nobody, because mail scanners open links too. */
export async function noteOpening(tx: CompanyTx, { link, order }: Visit) {
  const { numUpdatedRows } = await tx.db
    .updateTable('portalLinks')
    .set({ openedAt: tx.now })
    .where('id', '=', link.id)
    .where('openedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  const summary = `The link to ${order.number} was opened`;
  await audit(tx, { refType: 'purchase_order', refId: order.id, action: 'purchase_order.opened', summary });
}
