import { isOpenOrder, type proposalAnswerBody, spellDay } from '@payables/domain';
import type * as z from 'zod';
import { audit, changesBetween } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import type { Tx } from '#platform/write';
import { mailDateAnswer } from './order-mail.ts';
import { latestLink, linkState } from './portal-links.ts';
import { loadOrder, readOrder } from './queries.ts';

/** No money changes, so the date moves within the revision: the approval and the vendor's link both stand. */
async function moveDelivery({ db }: Tx, order: OrderRow, deliveryDate: string) {
  await db
    .updateTable('purchaseOrders')
    .set({ deliveryDate, awaitedBy: order.awaitedBy && deliveryDate, version: order.version + 1 })
    .where('id', '=', order.id)
    .execute();
  await db
    .updateTable('orderRevisions')
    .set({ deliveryDate })
    .where('poId', '=', order.id)
    .where('revision', '=', order.revision)
    .execute();
}

export async function answerProposal(tx: Tx, id: string, { date, accept }: z.infer<typeof proposalAnswerBody>) {
  const order = await loadOrder(tx, id);
  const link = await latestLink(tx, order);
  const proposal = link?.proposal && fromJson(link.proposal);
  if (!link || link.endedAt || !isOpenOrder(order.status) || !proposal || proposal.state !== 'open')
    throw broken('no_proposal', 'No proposed date waits for an answer.');
  if (proposal.date !== date)
    throw broken('proposal_changed', `The vendor now proposes ${spellDay(proposal.date)}. Look at the PO again.`);

  const state = accept ? 'accepted' : 'refused';
  await tx.db
    .updateTable('portalLinks')
    .set({ proposal: toJson({ ...proposal, state } as const) })
    .where('id', '=', link.id)
    .execute();
  if (accept) await moveDelivery(tx, order, date);
  const [proposed, agreed] = [spellDay(date), spellDay(order.deliveryDate)];
  await audit(tx, {
    refType: 'purchase_order',
    refId: id,
    action: `purchase_order.date_${state}`,
    summary: accept ? `Accepted delivery by ${proposed}` : `Kept delivery by ${agreed}`,
    changes: accept ? changesBetween({ Delivery: order.deliveryDate }, { Delivery: date }) : [],
  });
  const news = accept
    ? `We accept delivery of ${order.number} by ${proposed}.`
    : `We cannot move ${order.number} to ${proposed}, and still need it by ${agreed}.`;
  if (linkState(link, order, tx.now) === 'live') await mailDateAnswer(tx, order, link, news);
  return readOrder(tx, id);
}
