import { can, type OpenInvite, type Role } from '@payables/domain';
import { audit } from '#platform/audit';
import { forbidden, notFound } from '#platform/errors';
import { mailAbout, withdrawMail } from '#platform/mail/queue';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';

export const INVITE_MAIL = 'invite';

/** Only an admin deals in invites for someone who approves or pays, or has a limit. */
export const mayInvite = ({ user }: Scope, role: Role, approvalLimit: number | null) =>
  can(user.role, 'administer') || (!can(role, 'review') && approvalLimit === null);

export async function listOpenInvites(scope: Scope): Promise<OpenInvite[]> {
  const links = await scope.db
    .selectFrom('oneTimeLinks')
    .selectAll()
    .where('purpose', '=', 'invite')
    .orderBy('expiresAt', 'desc')
    .execute();
  const mail = await mailAbout(
    scope,
    INVITE_MAIL,
    links.map(({ hash }) => hash),
  );
  const now = scope.services.clock().toISOString();
  // The hash names an invite without being any use as its token.
  return links.flatMap(({ hash: id, email, role, approvalLimit, expiresAt }) =>
    email && role
      ? {
          id,
          email,
          role,
          approvalLimit,
          expiresAt,
          expired: expiresAt <= now,
          canRevoke: mayInvite(scope, role, approvalLimit),
          mail: mail.get(id),
        }
      : [],
  );
}

export async function endInvites(tx: Tx, email: string) {
  const ended = await tx.db
    .deleteFrom('oneTimeLinks')
    .where('purpose', '=', 'invite')
    .where('email', '=', email)
    .returning('hash')
    .execute();
  await withdrawMail(
    tx,
    ended.map(({ hash }) => hash),
  );
}

export async function revokeInvite(tx: Tx, id: string) {
  const invite = (await listOpenInvites(tx)).find((open) => open.id === id);
  if (!invite) throw notFound('invite');
  if (!invite.canRevoke) throw forbidden('Only an admin can revoke this invite.');
  await endInvites(tx, invite.email);
  const summary = `The invite for ${invite.email} was revoked.`;
  await audit(tx, { refType: 'company', refId: tx.company.id, action: 'user.invite_revoked', summary });
  return {};
}
