import { timingSafeEqual } from 'node:crypto';
import { can, type OrderDispatch } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import type { PortalLinkRow } from '#platform/database/tables/portal';
import type { CompanyScope, Scope } from '#platform/scope';
import type { Services } from '#platform/services';

type Signer = Pick<Services, 'secrets' | 'settings'>;

const tokenOf = ({ secrets }: Signer, linkId: string) => `${linkId}.${secrets.sign(`portal:${linkId}`)}`;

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
  return (order: OrderRow): OrderDispatch => {
    const link = linkOf(order);
    if (!link) return {};
    const state = linkState(link, order, now);
    return {
      sending: { at: link.sentAt, expiresAt: link.expiresAt, link: state },
      ...(state === 'live' && { portalUrl: `${services.settings.publicUrl}/portal/${tokenOf(services, link.id)}` }),
      ...(link.acknowledgement && { acknowledgement: fromJson(link.acknowledgement) }),
      ...(link.decline && { decline: fromJson(link.decline) }),
    };
  };
}
