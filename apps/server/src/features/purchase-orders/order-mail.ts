import { dayIn, spellChange, spellDay, spellMoney } from '@payables/domain';
import type { OrderRow } from '#platform/database/tables/index';
import type { PortalLinkRow } from '#platform/database/tables/portal';
import { type Letter, queueMail } from '#platform/mail/queue';
import type { Tx } from '#platform/write';
import { orderTitle } from './order-pdf.ts';
import { loadVendor } from './order-vendor.ts';
import { LINK_MAIL, portalUrlOf } from './portal-links.ts';
import { changesForVendor } from './revisions.ts';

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

const MOST_CHANGES = 10;

/** A vendor who took a revision, or a second sending, for a new order would deliver twice. */
async function whatIsNew(tx: Tx, order: OrderRow, wasSent: boolean) {
  if (wasSent)
    return 'If you have it already, this is the same order with a new link. The earlier link no longer works.';
  const changes = await changesForVendor(tx, order);
  if (changes.length === 0) return order.revision > 1 && 'It replaces all earlier revisions.';
  const listed = changes.slice(0, MOST_CHANGES).map((change) => `- ${change.what}: ${spellChange(change)}`);
  const more = changes.length > MOST_CHANGES ? [`- And ${changes.length - MOST_CHANGES} more`] : [];
  return ['It replaces the one that you have. What changed:', ...listed, ...more].join('\n');
}

export async function mailOrder(
  tx: Tx,
  order: OrderRow,
  link: Link & Pick<PortalLinkRow, 'acknowledgement'>,
  wasSent: boolean,
) {
  const attached = `Our purchase order ${orderTitle(order)} is attached: ${spellMoney(order.total, order.currency)} before tax, for delivery by ${spellDay(order.deliveryDate)}.`;
  await writeToVendor(tx, order, link, {
    refType: LINK_MAIL,
    enclosure: 'purchaseOrder',
    subject: `Purchase order ${orderTitle(order)} from ${tx.company.name}`,
    news: [attached, await whatIsNew(tx, order, wasSent)].filter(Boolean).join('\n\n'),
    invitation: link.acknowledgement
      ? 'Send your invoice and follow its payment here:'
      : 'Please confirm it here. On the same page you can send your invoice and follow its payment.',
  });
}

export const mailDateAnswer = (tx: Tx, order: OrderRow, link: Link, news: string) =>
  writeToVendor(tx, order, link, {
    refType: 'portal_reply',
    subject: `Delivery date of ${order.number} from ${tx.company.name}`,
    news,
    invitation: 'The order is here:',
  });
