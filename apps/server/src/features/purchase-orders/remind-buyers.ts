import {
  addMinutes,
  DAY_MINUTES,
  dayIn,
  isOpenOrder,
  type PageQuery,
  PORTAL_REMINDER_DAYS,
  spellDay,
} from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { OrderRow } from '#platform/database/tables/index';
import type { PortalLinkRow } from '#platform/database/tables/portal';
import { type Alert, notify, peopleWho } from '#platform/notify';
import type { CompanyTx } from '#platform/write';
import { loadVendor } from './order-vendor.ts';
import { linkState } from './portal-links.ts';

const REMINDER_MINUTES = PORTAL_REMINDER_DAYS * DAY_MINUTES;

export const firstReminderAt = (sentAt: string) => addMinutes(sentAt, REMINDER_MINUTES);

/** Those who raised and sent the PO or, once both have left, everyone who keeps the books. */
export async function alertBuyers(
  tx: CompanyTx,
  order: OrderRow,
  link: PortalLinkRow,
  alert: Omit<Alert, `ref${string}`>,
) {
  const staff = await peopleWho(tx, 'books');
  const buyers = staff.filter((id) => id === order.createdBy || id === link.sentBy);
  await notify(tx, buyers.length > 0 ? buyers : staff, { ...alert, refType: 'purchase_order', refId: order.id });
}

const isAnswered = ({ acknowledgement, decline, proposal }: PortalLinkRow) =>
  !!(acknowledgement ?? decline) || (!!proposal && fromJson(proposal).state === 'open');

/** Sends what is due on this link, and answers when to look at it again. */
async function remind(tx: CompanyTx, link: PortalLinkRow, order: OrderRow) {
  if (linkState(link, order, tx.now) === 'ended' || !isOpenOrder(order.status)) return null;
  const [askAt, warnAt] = [firstReminderAt(link.sentAt), addMinutes(link.expiresAt, -REMINDER_MINUTES)];
  if (tx.now < askAt) return askAt;
  const vendor = await loadVendor(tx, order.vendorId);
  // A delivery is an answer too.
  if (link.chaseAt !== warnAt && !isAnswered(link) && order.status === 'sent') {
    await alertBuyers(tx, order, link, {
      kind: 'purchase_order.unacknowledged',
      title: `${order.number} is not acknowledged`,
      body: `${vendor.name} has ${link.openedAt ? 'opened the link, but not answered' : 'not opened the link'}.`,
    });
  }
  if (tx.now < warnAt) return warnAt;
  const lastDay = spellDay(dayIn(tx.company.timeZone, new Date(link.expiresAt)));
  await alertBuyers(tx, order, link, {
    kind: 'purchase_order.link_expiring',
    title: `The link to ${order.number} ends on ${lastDay}`,
    body: `Send the PO again if ${vendor.name} still needs it.`,
  });
  return null;
}

export async function remindBuyers(tx: CompanyTx, page: PageQuery) {
  const { db } = tx;
  const due = db.selectFrom('portalLinks').selectAll().where('chaseAt', '<=', tx.now);
  const { items, nextCursor } = await readPage(due, page, ['chaseAt', 'id'], 'asc');
  for (const link of items) {
    const order = await db
      .selectFrom('purchaseOrders')
      .selectAll()
      .where('id', '=', link.poId)
      .executeTakeFirstOrThrow();
    const chaseAt = await remind(tx, link, order);
    await db.updateTable('portalLinks').set({ chaseAt }).where('id', '=', link.id).execute();
  }
  return nextCursor;
}
