import { storeResetLink } from '#features/accounts';
import { audit } from '#platform/audit';
import type { Services } from '#platform/services';
import { lockCompany } from '#platform/write';

/** A reset link made at the server's command line, for those whom no admin can help. */
export async function issueConsoleResetLink(services: Services, email: string) {
  const user = await services.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}.`));
  if (!user.active) throw new Error(`${user.name} is deactivated. An admin must reactivate them first.`);
  return services.db.transaction().execute(async (trx) => {
    if (user.companyId) {
      await audit(await lockCompany(services, trx, user.companyId, null), {
        refType: 'user',
        refId: user.id,
        action: 'user.reset_link_issued',
        summary: `A password reset link was made for ${user.name} at the server's command line.`,
      });
    }
    return storeResetLink(services, trx, user);
  });
}
