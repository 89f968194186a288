// A session is one family of tokens: each refresh token works once and gives the next pair. Only hashes are stored.
import { addMinutes, DAY_MINUTES, type Session } from '@payables/domain';
import type { CompanyDb } from '#platform/database/company-scope';
import type { Database } from '#platform/database/open';
import type { UserRow } from '#platform/database/tables/index';
import { notSignedIn } from '#platform/errors';
import { newId } from '#platform/ids';
import { newToken, sha256 } from '#platform/secrets';
import type { Services } from '#platform/services';
import { readUser, toUser } from './queries.ts';

const ACCESS_MINUTES = 15;
const REFRESH_MINUTES = 30 * DAY_MINUTES;

const fromNow = ({ clock }: Services, minutes: number) => addMinutes(clock(), minutes);

const accessColumns = (services: Services, token: string) => ({
  accessHash: sha256(token),
  accessExpiresAt: fromNow(services, ACCESS_MINUTES),
});

const storeRefreshToken = (services: Services, trx: Database, sessionId: string, token: string) =>
  trx
    .insertInto('refreshTokens')
    .values({
      hash: sha256(token),
      sessionId,
      expiresAt: fromNow(services, REFRESH_MINUTES),
      usedAt: null,
      attemptHash: null,
    })
    .execute();

const findRefreshToken = (trx: Database, token: string) =>
  trx.selectFrom('refreshTokens').selectAll().where('hash', '=', sha256(token)).executeTakeFirst();

const sessionOf = (db: Database, refreshToken: string) =>
  db.selectFrom('refreshTokens').select('sessionId').where('hash', '=', sha256(refreshToken));

export async function startSession(services: Services, trx: Database, user: UserRow): Promise<Session> {
  const [id, accessToken, refreshToken] = [newId(), newToken(), newToken()];
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('accessExpiresAt', '<', fromNow(services, -REFRESH_MINUTES))
    .execute();
  await trx
    .insertInto('sessions')
    .values({ id, userId: user.id, ...accessColumns(services, accessToken) })
    .execute();
  await storeRefreshToken(services, trx, id, refreshToken);
  return { accessToken, refreshToken, user: toUser(user) };
}

async function rotate(services: Services, trx: Database, token: string, attemptId?: string): Promise<Session | null> {
  const now = fromNow(services, 0);
  // Derived rather than random, so that a retry can be given the very answer that it lost.
  const accessToken = services.secrets.sign(`access after ${token}`);
  const refreshToken = services.secrets.sign(`refresh after ${token}`);
  // Updating the session first makes refreshes of one family take turns.
  const session = await trx
    .updateTable('sessions')
    .set(accessColumns(services, accessToken))
    .where('id', 'in', sessionOf(trx, token))
    .returning(['id', 'userId'])
    .executeTakeFirst();
  const presented = await findRefreshToken(trx, token);
  if (!session || !presented) return null;

  const attemptHash = attemptId ? sha256(attemptId) : null;
  const isRetry =
    attemptHash !== null &&
    presented.attemptHash === attemptHash &&
    (await findRefreshToken(trx, refreshToken))?.usedAt === null;
  const user = await readUser(trx, session.userId);
  // A token used twice was copied, and there is no telling which holder is the owner.
  if ((presented.usedAt && !isRetry) || presented.expiresAt <= now || !user.active) {
    await trx.deleteFrom('sessions').where('id', '=', session.id).execute();
    return null;
  }
  if (!isRetry) {
    await trx
      .updateTable('refreshTokens')
      .set({ usedAt: now, attemptHash })
      .where('hash', '=', presented.hash)
      .execute();
    await trx.deleteFrom('refreshTokens').where('sessionId', '=', session.id).where('expiresAt', '<', now).execute();
    await storeRefreshToken(services, trx, session.id, refreshToken);
  }
  return { accessToken, refreshToken, user: toUser(user) };
}

export async function refreshSession(services: Services, token: string, attemptId?: string) {
  // Refused only after the commit, or ending the family would be rolled back.
  const session = await services.db.transaction().execute((trx) => rotate(services, trx, token, attemptId));
  if (!session) throw notSignedIn('Your session has ended. Sign in again.');
  return session;
}

export const signOut = ({ db }: Services, refreshToken: string) =>
  db.deleteFrom('sessions').where('id', 'in', sessionOf(db, refreshToken)).execute();

export const endSessions = (db: CompanyDb, userId: string) =>
  db.deleteFrom('sessions').where('userId', '=', userId).execute();
