import { isOpenOrder, LIVE_STATUSES } from '@payables/domain';
import { linkState } from '#features/purchase-orders';
import type { CompanyScope } from '#platform/scope';

/** What the holder of one link may learn. Bank details, approvals, the match and attachments are never read. */
export async function readVisit({ db, company, now, people }: CompanyScope, linkId: string) {
  const link = await db.selectFrom('portalLinks').selectAll().where('id', '=', linkId).executeTakeFirstOrThrow();
  const order = await db.selectFrom('purchaseOrders').selectAll().where('id', '=', link.poId).executeTakeFirstOrThrow();
  const vendor = await db
    .selectFrom('vendors')
    .select('name')
    .where('id', '=', order.vendorId)
    .executeTakeFirstOrThrow();
  const invoices = await db
    .selectFrom('invoices')
    .select(['kind', 'number', 'status', 'total', 'currency'])
    .where('poId', '=', order.id)
    .where('vendorId', '=', order.vendorId)
    .where('status', 'in', LIVE_STATUSES)
    .orderBy('submission')
    .execute();
  const sender = (await people()).get(link.sentBy);
  return {
    link,
    order,
    invoices,
    vendorName: vendor.name,
    buyer: { name: company.name, timeZone: company.timeZone },
    contact: sender?.active ? { name: sender.name, email: sender.email } : null,
    isLive: linkState(link, order, now) === 'live',
    awaitsAnswer: isOpenOrder(order.status) && !link.acknowledgement,
  };
}
export type Visit = Awaited<ReturnType<typeof readVisit>>;
