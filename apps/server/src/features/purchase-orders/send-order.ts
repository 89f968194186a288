import { addMinutes, DAY_MINUTES, deliveryStatus, isOpenOrder, PORTAL_LINK_DAYS } from '@payables/domain';
import { audit } from '#platform/audit';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { linesInForce } from './order-lines.ts';
import { mailOrder } from './order-mail.ts';
import { endLinks, latestLink, linkState } from './portal-links.ts';
import { loadOrder, readOrder } from './queries.ts';
import { firstReminderAt } from './remind-buyers.ts';

export async function sendOrder(tx: Tx, id: string) {
  const order = await loadOrder(tx, id);
  if (order.status === 'closed' || order.status === 'cancelled')
    throw broken('already_ended', `This PO is ${order.status} and cannot be sent.`);
  if (!isOpenOrder(order.status)) throw broken('not_approved', 'A PO must be approved before it is sent.');
  const previous = await latestLink(tx, order);
  // The vendor's answer to this same revision stands, unless the link was revoked for being in the wrong hands.
  const answered = previous?.endedAt ? undefined : previous;
  const link = {
    id: newId(),
    expiresAt: addMinutes(tx.now, PORTAL_LINK_DAYS * DAY_MINUTES),
    acknowledgement: answered?.acknowledgement ?? null,
  };
  await endLinks(tx, id);
  await tx.db
    .insertInto('portalLinks')
    .values({
      ...link,
      poId: id,
      revision: order.revision,
      sentBy: tx.user.id,
      sentAt: tx.now,
      chaseAt: firstReminderAt(tx.now),
      proposal: answered?.proposal ?? null,
    })
    .execute();
  await tx.db
    .updateTable('purchaseOrders')
    .set({ status: deliveryStatus(linesInForce(order), true) })
    .where('id', '=', id)
    .execute();
  await mailOrder(tx, order, link, !!previous);
  await audit(tx, {
    refType: 'purchase_order',
    refId: id,
    action: 'purchase_order.sent',
    summary: `${previous ? 'Replaced' : 'Made'} the vendor's link to ${order.number}`,
  });
  return readOrder(tx, id);
}

export async function revokeLink(tx: Tx, id: string) {
  const order = await loadOrder(tx, id);
  const link = await latestLink(tx, order);
  if (!link || linkState(link, order, tx.now) !== 'live') throw broken('no_link', 'This PO has no working link.');
  await endLinks(tx, id);
  await audit(tx, {
    refType: 'purchase_order',
    refId: id,
    action: 'purchase_order.link_revoked',
    summary: `Revoked the vendor's link to ${order.number}`,
  });
  return readOrder(tx, id);
}
