import { audit } from '#platform/audit';
import { toJson } from '#platform/database/json';
import { notify, peopleWho } from '#platform/notify';
import type { CompanyTx } from '#platform/write';
import type { Visit } from './visit.ts';

async function tellBuyer(tx: CompanyTx, visit: Visit, verb: 'acknowledged' | 'declined', body: string) {
  const { order, link, vendorName } = visit;
  const about = { refType: 'purchase_order', refId: order.id };
  const title = `${vendorName} ${verb} ${order.number}`;
  await audit(tx, { ...about, action: `purchase_order.${verb}`, summary: `${title}: ${body}` });
  const staff = await peopleWho(tx, 'books');
  const buyers = staff.filter((id) => id === order.createdBy || id === link.sentBy);
  await notify(tx, buyers.length > 0 ? buyers : staff, { ...about, kind: `purchase_order.${verb}`, title, body });
}

/** The first acknowledgement stands. It may follow a decline, once the two sides have talked. */
export async function acknowledge(tx: CompanyTx, visit: Visit, name: string) {
  await tx.db
    .updateTable('portalLinks')
    .set({ acknowledgement: toJson({ name, at: tx.now }), decline: null })
    .where('id', '=', visit.link.id)
    .execute();
  await tellBuyer(tx, visit, 'acknowledged', `Confirmed by ${name}`);
}

/** Declining leaves the PO as it is: the buyer decides whether to revise or cancel. */
export async function decline(tx: CompanyTx, visit: Visit, comment: string) {
  if (visit.link.decline) return;
  await tx.db
    .updateTable('portalLinks')
    .set({ decline: toJson({ comment, at: tx.now }) })
    .where('id', '=', visit.link.id)
    .execute();
  await tellBuyer(tx, visit, 'declined', comment);
}
