import { can, type profileBody } from '@payables/domain';
import type * as z from 'zod';
import { reroutePending } from '#features/approvals';
import { audit } from '#platform/audit';
import { fromJson, toFlag, toJson } from '#platform/database/json';
import type { UserRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { isMember } from '#platform/scope';
import type { Services } from '#platform/services';
import { lockCompany, type Tx } from '#platform/write';
import { readUser, toUser } from './queries.ts';

const MAX_SEEN_MODULES = 100;

/** Checks the absence that `user` has just stored, and hands their approvals on or back. */
async function applyAbsence(tx: Tx, { id, name, standInId, awayUntil }: UserRow) {
  let summary = `${name} has no stand-in any more.`;
  if (standInId) {
    const standIn = (await tx.people()).get(standInId);
    if (!standIn?.active || standIn.id === id || !can(standIn.role, 'review'))
      throw broken('invalid_stand_in', 'Choose a colleague who can approve.', 'standInId');
    if (!awayUntil || awayUntil < tx.today)
      throw broken('invalid', 'Enter your last day away: today or later.', 'awayUntil');
    summary = `${standIn.name} stands in for ${name} through ${awayUntil}.`;
  }
  await audit(tx, { refType: 'user', refId: id, action: 'user.stand_in_changed', summary });
  await reroutePending(tx);
}

export const editProfile = (services: Services, caller: UserRow, edits: z.infer<typeof profileBody>) =>
  services.db.transaction().execute(async (trx) => {
    const tx = isMember(caller) ? await lockCompany(services, trx, caller.companyId, caller) : null;
    const before = await readUser(trx, caller.id);
    const { name = before.name, pushEnabled = before.pushEnabled === 1, seenModules = [] } = edits;
    const { standInId = before.standInId, awayUntil = before.awayUntil } = edits;
    const after = await trx
      .updateTable('users')
      .set({
        name,
        pushEnabled: toFlag(pushEnabled),
        seenModules: toJson([...new Set([...fromJson(before.seenModules), ...seenModules])].slice(0, MAX_SEEN_MODULES)),
        standInId,
        awayUntil: standInId && awayUntil,
      })
      .where('id', '=', caller.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (after.standInId !== before.standInId || after.awayUntil !== before.awayUntil) {
      if (!tx) throw broken('invalid_stand_in', 'Set up or join a company first.', 'standInId');
      await applyAbsence(tx, after);
    }
    return toUser(after);
  });
