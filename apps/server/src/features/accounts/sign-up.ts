import type { signUpBody } from '@payables/domain';
import type * as z from 'zod';
import { toFlag, toJson } from '#platform/database/json';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import { isMember } from '#platform/scope';
import type { Services } from '#platform/services';
import { lockCompany } from '#platform/write';
import { membershipFrom, welcome, wrongEmail } from './join-company.ts';
import { findLink, useUpLink } from './links.ts';
import { hashNewPassword } from './passwords.ts';
import { startSession } from './sessions.ts';

export async function signUp(services: Services, { email, password, name, inviteToken }: z.infer<typeof signUpBody>) {
  const link = inviteToken ? await findLink(services, 'sign-up', inviteToken) : null;
  if (!link && !services.settings.signUpOpen)
    throw broken('invite_required', 'You need an invite to join. Ask your admin for a link.');
  if (link?.email && link.email !== email) throw wrongEmail(link);
  const passwordHash = await hashNewPassword(password);

  return services.db.transaction().execute(async (trx) => {
    const locked = link?.companyId ? await lockCompany(services, trx, link.companyId, null) : null;
    if (link) await useUpLink(trx, link);
    const user = await trx
      .insertInto('users')
      .values({
        id: newId(),
        email,
        name,
        passwordHash,
        ...membershipFrom(link),
        active: 1,
        isOperator: toFlag(link?.purpose === 'first_account'),
        pushEnabled: 1,
        seenModules: toJson<string[]>([]),
        createdAt: services.clock().toISOString(),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => broken('email_taken', 'This email already has an account. Sign in.', 'email'));

    if (locked && isMember(user)) await welcome(locked, user);
    return startSession(services, trx, user);
  });
}
