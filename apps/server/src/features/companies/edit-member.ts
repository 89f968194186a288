import type { userPatch } from '@payables/domain';
import type * as z from 'zod';
import { endSessions, toUser } from '#features/accounts';
import { reroutePending } from '#features/approvals';
import { audit, changesBetween } from '#platform/audit';
import { toFlag } from '#platform/database/json';
import type { UserRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import type { Tx } from '#platform/write';
import { loadMember } from './queries.ts';

const audited = ({ role, approvalLimit, active }: UserRow) => ({
  Role: role,
  'Approval limit': approvalLimit,
  Active: active ? 'yes' : 'no',
});

export async function editMember(tx: Tx, id: string, edits: z.infer<typeof userPatch>) {
  const before = await loadMember(tx, id);
  const { role = before.role, approvalLimit = before.approvalLimit, active = before.active === 1 } = edits;
  if (id === tx.user.id) {
    if (role !== before.role) throw broken('own_role', 'Ask another admin to change your role.', 'role');
    if (approvalLimit !== before.approvalLimit)
      throw broken('own_limit', 'Ask another admin to change your limit.', 'approvalLimit');
  }
  const after = await tx.db
    .updateTable('users')
    .set({ role, approvalLimit, active: toFlag(active) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const changes = changesBetween(audited(before), audited(after));
  if (changes.length === 0) return toUser(after);

  if (![...(await tx.people()).values()].some((person) => person.active && person.role === 'admin'))
    throw broken('last_admin', 'The company needs an admin. Make someone else an admin first.');
  if (!active) await endSessions(tx.db, id);
  // A link carries its maker's authority, so it ends with that authority.
  if (!active || role !== before.role) {
    await tx.db
      .deleteFrom('oneTimeLinks')
      .where((link) => link.or([link('createdBy', '=', id), link('userId', '=', id)]))
      .execute();
  }
  const summary = `${after.name}'s access was changed.`;
  await audit(tx, { refType: 'user', refId: id, action: 'user.edited', summary, changes });
  await reroutePending(tx);
  return toUser(after);
}
