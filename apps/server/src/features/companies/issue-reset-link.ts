import { issueLink } from '#features/accounts';
import { audit } from '#platform/audit';
import { broken, forbidden } from '#platform/errors';
import type { Tx } from '#platform/write';
import { loadMember } from './queries.ts';

export async function issueResetLink(tx: Tx, userId: string) {
  const member = await loadMember(tx, userId);
  // Otherwise an unlocked phone would be enough to take over an admin's account.
  if (userId === tx.user.id) throw broken('own_password', 'Change your own password with your current one.');
  // The operator's account reaches beyond this company.
  if (member.isOperator) throw forbidden("An admin cannot reset the password of the server's operator.");
  if (!member.active) throw broken('deactivated', 'Reactivate this person first.');

  await tx.db.deleteFrom('oneTimeLinks').where('userId', '=', userId).execute();
  const summary = `A password reset link was made for ${member.name}.`;
  await audit(tx, { refType: 'user', refId: userId, action: 'user.reset_link_issued', summary });
  return issueLink(tx, 'reset', { userId });
}
