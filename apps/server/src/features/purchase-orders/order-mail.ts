import { dayIn, spellDay, spellMoney } from '@payables/domain';
import type { OrderRow } from '#platform/database/tables/index';
import type { PortalLinkRow } from '#platform/database/tables/portal';
import { type Letter, queueMail } from '#platform/mail/queue';
import type { Tx } from '#platform/write';
import { orderTitle } from './order-pdf.ts';
import { loadVendor } from './order-vendor.ts';
import { LINK_MAIL, portalUrlOf } from './portal-links.ts';

type Link = Pick<PortalLinkRow, 'id' | 'expiresAt'>;
type Wording = Pick<Letter, 'subject' | 'enclosure'> & { refType: string; news: string; invitation: string };

async function writeToVendor(tx: Tx, order: OrderRow, link: Link, { news, invitation, ...letter }: Wording) {
  const { company, user } = tx;
  const vendor = await loadVendor(tx, order.vendorId);
  if (!vendor.email) return;
  const lastDay = spellDay(dayIn(company.timeZone, new Date(link.expiresAt)));
  const text = [
    `Hello ${vendor.name},`,
    news,
    `${invitation}\n${portalUrlOf(tx.services, link.id)}`,
    `The link needs no account and works until ${lastDay}. Keep it within your company.`,
    `${user.name}\n${company.name}`,
  ].join('\n\n');
  await queueMail(tx, { ...letter, text, to: vendor.email, replyTo: user.email, refId: link.id });
}

export const mailOrder = (tx: Tx, order: OrderRow, link: Link) =>
  writeToVendor(tx, order, link, {
    refType: LINK_MAIL,
    enclosure: 'purchaseOrder',
    subject: `Purchase order ${orderTitle(order)} from ${tx.company.name}`,
    news: `Our purchase order ${orderTitle(order)} is attached: ${spellMoney(order.total, order.currency)} before tax, for delivery by ${spellDay(order.deliveryDate)}.`,
    invitation: 'Please confirm it here. On the same page you can send your invoice and follow its payment.',
  });

export const mailDateAnswer = (tx: Tx, order: OrderRow, link: Link, news: string) =>
  writeToVendor(tx, order, link, {
    refType: 'portal_reply',
    subject: `Delivery date of ${order.number} from ${tx.company.name}`,
    news,
    invitation: 'The order is here:',
  });
