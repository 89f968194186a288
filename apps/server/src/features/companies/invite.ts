import type { inviteBody } from '@payables/domain';
import type * as z from 'zod';
import { issueLink } from '#features/accounts';
import { audit } from '#platform/audit';
import { broken, forbidden } from '#platform/errors';
import type { Tx } from '#platform/write';
import { mayInvite } from './open-invites.ts';

export async function invite(tx: Tx, { email, role, approvalLimit = null }: z.infer<typeof inviteBody>) {
  if (!mayInvite(tx, role, approvalLimit))
    throw forbidden('Only an admin can invite someone who approves or pays, or set a limit.');
  if (await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
    throw broken('already_member', 'This person is already in your company.', 'email');

  await tx.db.deleteFrom('oneTimeLinks').where('purpose', '=', 'invite').where('email', '=', email).execute();
  const summary = `${email} was invited as ${role}${approvalLimit === null ? '' : `, with a limit of ${approvalLimit}`}.`;
  await audit(tx, { refType: 'company', refId: tx.company.id, action: 'user.invited', summary });
  return issueLink(tx, 'invite', { email, role, approvalLimit });
}
