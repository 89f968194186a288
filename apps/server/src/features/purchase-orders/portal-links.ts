import { timingSafeEqual } from 'node:crypto';
import { can, type OrderDispatch } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import type { PortalLinkRow } from '#platform/database/tables/portal';
import { mailAbout, withdrawMail } from '#platform/mail/queue';
import type { CompanyScope, Scope } from '#platform/scope';
import type { Services } from '#platform/services';
import type { CompanyTx } from '#platform/write';

/** The `refType` of the email that carries a link. */
export const LINK_MAIL = 'portal_link';

type Signer = Pick<Services, 'secrets' | 'settings'>;

const tokenOf = ({ secrets }: Signer, linkId: string) => `${linkId}.${secrets.sign(`portal:${linkId}`)}`;

export const portalUrlOf = (signer: Signer, linkId: string) =>
  `${signer.settings.publicUrl}/portal/${tokenOf(signer, linkId)}`;

/** The link that a token names, or null if this server did not sign it. */
export function signedLinkId(signer: Signer, token: string) {
  const [linkId = ''] = token.split('.');
  const [given, expected] = [Buffer.from(token), Buffer.from(tokenOf(signer, linkId))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? linkId : null;
}

/** Read from the PO each time, so no way of revising or cancelling can leave a link open. */
export function linkState(link: PortalLinkRow, order: OrderRow, now: string) {
  if (link.endedAt || link.revision !== order.revision || order.status === 'cancelled') return 'ended';
  return now < link.expiresAt ? 'live' : 'expired';
}

/** Mail that still waits is withdrawn too, so that no vendor is sent a PO that no longer stands. */
export async function endLinks(tx: CompanyTx, poId: string) {
  const ended = await tx.db
    .updateTable('portalLinks')
    .set({ endedAt: tx.now, chaseAt: null })
    .where('poId', '=', poId)
    .where('endedAt', 'is', null)
    .returning('id')
    .execute();
  await withdrawMail(
    tx,
    ended.map(({ id }) => id),
  );
}

/** Finds the newest sending of each PO's current revision. */
async function latestLinks({ db }: CompanyScope, orders: OrderRow[]) {
  const ids = orders.map(({ id }) => id);
  const newestFirst = db.selectFrom('portalLinks').selectAll().orderBy('id', 'desc');
  const links = ids.length > 0 ? await newestFirst.where('poId', 'in', ids).execute() : [];
  return (order: OrderRow) => links.find(({ poId, revision }) => poId === order.id && revision === order.revision);
}

export const latestLink = async (scope: CompanyScope, order: OrderRow) => (await latestLinks(scope, [order]))(order);

/** A link shows invoices and answers for the vendor, so only those who see the books get it. */
export async function dispatches(scope: Scope, orders: OrderRow[]) {
  const { services, user, now } = scope;
  const linkOf = await latestLinks(scope, can(user.role, 'books') ? orders : []);
  const mail = await mailAbout(
    scope,
    LINK_MAIL,
    orders.flatMap((order) => linkOf(order)?.id ?? []),
  );
  return (order: OrderRow): OrderDispatch => {
    const link = linkOf(order);
    if (!link) return {};
    const state = linkState(link, order, now);
    return {
      sending: { at: link.sentAt, expiresAt: link.expiresAt, link: state, mail: mail.get(link.id) },
      ...(state === 'live' && { portalUrl: portalUrlOf(services, link.id) }),
      ...(link.acknowledgement && { acknowledgement: fromJson(link.acknowledgement) }),
      ...(link.decline && { decline: fromJson(link.decline) }),
      ...(link.proposal && state !== 'ended' && { proposal: fromJson(link.proposal) }),
    };
  };
}
