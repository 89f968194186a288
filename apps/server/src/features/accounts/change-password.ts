import { suspendPin } from '#features/pins';
import { audit } from '#platform/audit';
import type { Database } from '#platform/database/open';
import type { UserRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import type { Caller } from '#platform/http/authenticate';
import { isMember } from '#platform/scope';
import type { Services } from '#platform/services';
import { lockCompany } from '#platform/write';
import { findLink, useUpLink } from './links.ts';
import { checkPassword, forgetGuesses, hashNewPassword, holdPassword } from './passwords.ts';
import { readUser, toUser } from './queries.ts';
import { startSession } from './sessions.ts';

async function recordChange(services: Services, trx: Database, user: UserRow, action: string, summary: string) {
  if (!isMember(user)) return;
  const tx = await lockCompany(services, trx, user.companyId, user);
  await audit(tx, { refType: 'user', refId: user.id, action, summary });
  return tx;
}

/** Also ends every way in that was open before: reset links for or by them, and all sessions but `keptSessionId`. */
async function storePassword(trx: Database, userId: string, passwordHash: string, keptSessionId = '') {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  const resetLinks = trx.deleteFrom('oneTimeLinks').where('purpose', '=', 'reset');
  await resetLinks.where((link) => link('userId', '=', userId).or('createdBy', '=', userId)).execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptSessionId).execute();
}

export async function changePassword(services: Services, caller: Caller, currentPassword: string, password: string) {
  // 422 rather than 401, which would make the app refresh its session and send the guess again.
  const wrong = () => broken('wrong_password', 'This is not your current password.', 'currentPassword');
  const checked = await checkPassword(services, caller.email, currentPassword);
  if (!checked) throw wrong();
  const passwordHash = await hashNewPassword(password);
  await services.db.transaction().execute(async (trx) => {
    await recordChange(services, trx, caller, 'user.password_changed', `${caller.name} changed their password.`);
    if (!(await holdPassword(trx, checked))) throw wrong();
    await storePassword(trx, caller.id, passwordHash, caller.sessionId);
  });
  return toUser(caller);
}

export async function resetPassword(services: Services, token: string, password: string) {
  const link = await findLink(services, 'reset-password', token);
  const user = await readUser(services.db, link.userId ?? '');
  const passwordHash = await hashNewPassword(password);
  const session = await services.db.transaction().execute(async (trx) => {
    const tx = await recordChange(
      services,
      trx,
      user,
      'user.password_reset',
      `${user.name}'s password was reset with a link.`,
    );
    if (tx) await suspendPin(tx);
    await useUpLink(trx, link);
    await storePassword(trx, user.id, passwordHash);
    return startSession(services, trx, user);
  });
  await forgetGuesses(services, user.email);
  return session;
}
