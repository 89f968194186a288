// Links that work once: a server's first account, invites and password resets. Only their hashes are stored.
import { addMinutes, DAY_MINUTES, type Invitation, type OneTimeLink } from '@payables/domain';
import type { Database } from '#platform/database/open';
import type { OneTimeLinkRow, UserRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { newToken, sha256 } from '#platform/secrets';
import type { Services } from '#platform/services';
import type { Tx } from '#platform/write';

type Purpose = OneTimeLinkRow['purpose'];
type Screen = 'sign-up' | 'reset-password';
type Grant = Partial<Pick<OneTimeLinkRow, 'email' | 'role' | 'approvalLimit' | 'userId'>>;

const PURPOSES: Record<Purpose, { screen: Screen; lastsDays: number }> = {
  first_account: { screen: 'sign-up', lastsDays: 7 },
  invite: { screen: 'sign-up', lastsDays: 7 },
  reset: { screen: 'reset-password', lastsDays: 1 },
};

function newLink({ clock, settings }: Pick<Services, 'clock' | 'settings'>, purpose: Purpose) {
  const { screen, lastsDays } = PURPOSES[purpose];
  const token = newToken();
  const expiresAt = addMinutes(clock(), lastsDays * DAY_MINUTES);
  const link: OneTimeLink = { token, expiresAt, url: `${settings.publicUrl}/${screen}?token=${token}` };
  return { link, row: { hash: sha256(token), purpose, expiresAt } };
}

export async function issueLink(tx: Tx, purpose: 'invite' | 'reset', grant: Grant) {
  const { link, row } = newLink(tx.services, purpose);
  await tx.db
    .insertInto('oneTimeLinks')
    .values({ ...row, ...grant, createdBy: tx.user.id })
    .execute();
  return link;
}

/** A link that makes its user the server's operator, or null once there is one. It replaces any earlier link. */
export async function firstAccountLink(services: Services) {
  const { db } = services;
  if (await db.selectFrom('users').select('id').where('isOperator', '=', 1).limit(1).executeTakeFirst()) return null;
  const { link, row } = newLink(services, 'first_account');
  await db.deleteFrom('oneTimeLinks').where('purpose', '=', 'first_account').execute();
  await db.insertInto('oneTimeLinks').values(row).execute();
  return link.url;
}

/** For whoever runs the server, so no member is its author. It replaces the user's earlier links. */
export async function storeResetLink(services: Services, trx: Database, { id, companyId }: UserRow) {
  const { link, row } = newLink(services, 'reset');
  await trx.deleteFrom('oneTimeLinks').where('userId', '=', id).execute();
  await trx
    .insertInto('oneTimeLinks')
    .values({ ...row, userId: id, companyId })
    .execute();
  return link.url;
}

const deadLink = () => broken('invalid_link', 'This link has expired or was already used. Ask for a new one.');

export async function findLink({ db, clock }: Services, screen: Screen, token: string) {
  const link = await db.selectFrom('oneTimeLinks').selectAll().where('hash', '=', sha256(token)).executeTakeFirst();
  if (!link || PURPOSES[link.purpose].screen !== screen || link.expiresAt <= clock().toISOString()) throw deadLink();
  return link;
}

/** Of two requests that found the same link, only one gets past this. */
export async function useUpLink(trx: Database, { hash }: OneTimeLinkRow) {
  await trx.deleteFrom('oneTimeLinks').where('hash', '=', hash).returning('hash').executeTakeFirstOrThrow(deadLink);
}

export async function describeInvite(services: Services, token: string): Promise<Invitation> {
  const { email, role, companyId } = await findLink(services, 'sign-up', token);
  const company = await services.db
    .selectFrom('companies')
    .select('name')
    .where('id', '=', companyId)
    .executeTakeFirst();
  const account = await services.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email ?? '')
    .where('companyId', 'is', null)
    .executeTakeFirst();
  return { email, role, companyName: company?.name ?? null, hasAccount: !!account };
}
