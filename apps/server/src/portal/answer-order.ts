import { acknowledgeForm, declineForm, proposalForm, spellDay } from '@payables/domain';
import { alertBuyers } from '#features/purchase-orders';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { PortalLinkRow } from '#platform/database/tables/portal';
import { broken } from '#platform/errors';
import type { CompanyTx } from '#platform/write';
import { checked, type Typed } from './form.ts';
import type { Visit } from './visit.ts';

interface News {
  action: 'acknowledged' | 'declined' | 'date_proposed';
  title: string;
  body: string;
}

async function record(tx: CompanyTx, { order, link }: Visit, answer: Partial<PortalLinkRow>, news: News) {
  const { title, body } = news;
  const action = `purchase_order.${news.action}`;
  await tx.db.updateTable('portalLinks').set(answer).where('id', '=', link.id).execute();
  await audit(tx, { refType: 'purchase_order', refId: order.id, action, summary: `${title}: ${body}` });
  await alertBuyers(tx, order, link, { kind: action, title, body });
}

/** The first acknowledgement stands. It may follow a decline, once the two sides have talked. */
export async function acknowledge(tx: CompanyTx, visit: Visit, typed: Typed) {
  const { name } = checked(acknowledgeForm, typed);
  if (!visit.awaitsAnswer) return;
  const answer = { acknowledgement: toJson({ name, at: tx.now }), decline: null };
  const title = `${visit.vendorName} acknowledged ${visit.order.number}`;
  await record(tx, visit, answer, { action: 'acknowledged', title, body: `Confirmed by ${name}` });
}

/** Declining leaves the PO as it is: the buyer decides whether to revise or cancel. */
export async function decline(tx: CompanyTx, visit: Visit, typed: Typed) {
  const { comment } = checked(declineForm, typed);
  if (!visit.awaitsAnswer || visit.link.decline) return;
  const answer = { decline: toJson({ comment, at: tx.now }), proposal: null };
  const title = `${visit.vendorName} declined ${visit.order.number}`;
  await record(tx, visit, answer, { action: 'declined', title, body: comment });
}

/** Open for as long as goods are awaited, since a delay can come after the acknowledgement. */
export async function propose(tx: CompanyTx, visit: Visit, typed: Typed) {
  const { date, comment } = checked(proposalForm, typed);
  const { order, link } = visit;
  const earlier = link.proposal && fromJson(link.proposal);
  if (!order.awaitedBy || (earlier && earlier.state === 'open' && earlier.date === date)) return;
  if (date < tx.today) throw broken('invalid', 'Choose today or a later date.', 'date');
  if (date === order.deliveryDate) throw broken('invalid', 'This is the date on the order already.', 'date');
  const answer = { proposal: toJson({ date, comment, at: tx.now, state: 'open' } as const), decline: null };
  await record(tx, visit, answer, {
    action: 'date_proposed',
    title: `${visit.vendorName} proposed ${spellDay(date)} for ${order.number}`,
    body: comment || `Instead of ${spellDay(order.deliveryDate)}`,
  });
}
