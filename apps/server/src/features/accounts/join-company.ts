import { reroutePending } from '#features/approvals';
import { audit } from '#platform/audit';
import type { OneTimeLinkRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import type { Caller } from '#platform/http/authenticate';
import { isMember, type Member } from '#platform/scope';
import type { Services } from '#platform/services';
import { type CompanyTx, lockCompany } from '#platform/write';
import { findLink, useUpLink } from './links.ts';
import { toUser } from './queries.ts';

export const membershipFrom = (link: OneTimeLinkRow | null) => ({
  companyId: link?.companyId,
  role: link?.role,
  approvalLimit: link?.approvalLimit,
  invitedBy: link?.createdBy,
});

export const wrongEmail = (link: OneTimeLinkRow) =>
  broken('wrong_email', `This invite is for ${link.email ?? 'a new account'}.`, 'email');

export async function welcome(locked: CompanyTx, user: Member) {
  const summary = `${user.name} joined as ${user.role}.`;
  await audit({ ...locked, user }, { refType: 'user', refId: user.id, action: 'user.joined', summary });
  // With no acting user, so that the newcomer is alerted to what now waits on them.
  await reroutePending(locked);
}

/** For someone who made their account before they were invited. */
export async function joinCompany(services: Services, caller: Caller, token: string) {
  const link = await findLink(services, 'sign-up', token);
  const { companyId } = link;
  if (!companyId || link.email !== caller.email) throw wrongEmail(link);
  return services.db.transaction().execute(async (trx) => {
    const locked = await lockCompany(services, trx, companyId, null);
    await useUpLink(trx, link);
    const user = await trx
      .updateTable('users')
      .set(membershipFrom(link))
      .where('id', '=', caller.id)
      .where('companyId', 'is', null)
      .returningAll()
      .executeTakeFirstOrThrow(() => broken('has_company', 'You already belong to a company.'));
    if (isMember(user)) await welcome(locked, user);
    return toUser(user);
  });
}
