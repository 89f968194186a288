import { dayIn, type inviteBody, type OneTimeLink, type Role, spellDay } from '@payables/domain';
import type * as z from 'zod';
import { issueLink } from '#features/accounts';
import { audit } from '#platform/audit';
import { broken, forbidden } from '#platform/errors';
import { queueMail } from '#platform/mail/queue';
import { sha256 } from '#platform/secrets';
import type { Tx } from '#platform/write';
import { endInvites, INVITE_MAIL, listOpenInvites, mayInvite } from './open-invites.ts';

function mailInvite(tx: Tx, email: string, role: Role, { token, url, expiresAt }: OneTimeLink) {
  const { company, user } = tx;
  return queueMail(tx, {
    to: email,
    replyTo: user.email,
    refType: INVITE_MAIL,
    refId: sha256(token),
    subject: `Join ${company.name} on Payables`,
    text: [
      `${user.name} invites you to join ${company.name} on Payables, with the ${role} role.`,
      url,
      `The link is for you alone. It works once, until ${spellDay(dayIn(company.timeZone, new Date(expiresAt)))}.`,
    ].join('\n\n'),
  });
}

export async function invite(tx: Tx, { email, role, approvalLimit = null }: z.infer<typeof inviteBody>) {
  if (!mayInvite(tx, role, approvalLimit))
    throw forbidden('Only an admin can invite someone who approves or pays, or set a limit.');
  if (await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
    throw broken('already_member', 'This person is already in your company.', 'email');

  if ((await listOpenInvites(tx)).some((open) => open.email === email && !open.expired && !open.canRevoke))
    throw forbidden('An admin has invited this person already. Only an admin can replace that invite.');

  await endInvites(tx, email);
  const summary = `${email} was invited as ${role}${approvalLimit === null ? '' : `, with a limit of ${approvalLimit}`}.`;
  await audit(tx, { refType: 'company', refId: tx.company.id, action: 'user.invited', summary });
  const link = await issueLink(tx, 'invite', { email, role, approvalLimit });
  await mailInvite(tx, email, role, link);
  return link;
}
