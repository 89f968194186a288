import {
  type Approver,
  approversNeeded,
  assignApprovers,
  type ItemKind,
  limitOf,
  type MinorUnits,
  toMoney,
} from '@payables/domain';
import { fromJson, toJson } from '#platform/database/json';
import { prepared } from '#platform/database/prepared';
import { insertRows } from '#platform/database/rows';
import type { ApprovalRow, UserRow } from '#platform/database/tables/index';
import { notify } from '#platform/notify';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';
import { loadApproval, pendingItem, storeApproval } from './approval-record.ts';

export function asApprover({ company, today }: CompanyScope, person: UserRow): Approver {
  const isAway = person.awayUntil === null || person.awayUntil >= today;
  return {
    id: person.id,
    limit: toMoney(limitOf(person, fromJson(company.approvalLimits)), company.baseCurrency),
    standInId: isAway ? person.standInId : null,
  };
}

export const approversOf = async (scope: CompanyScope) =>
  [...(await scope.people()).values()].filter(({ active }) => active).map((person) => asApprover(scope, person));

export const approvalsNeeded = (
  { company: { secondApproverAbove, baseCurrency } }: CompanyScope,
  baseAmount: MinorUnits,
) => approversNeeded(baseAmount, secondApproverAbove === null ? null : toMoney(secondApproverAbove, baseCurrency));

export const aboutItem = ({ kind, id, title }: { kind: ItemKind; id: string; title: string }) => ({
  refType: kind,
  refId: id,
  body: title,
});

const unassign = prepared((db, { id }: { id: string }) => db.deleteFrom('assignments').where('itemId', '=', id));

const holdersFor = (scope: CompanyScope, approvers: Approver[], approval: ApprovalRow) =>
  assignApprovers(approvers, pendingItem(approval), approval.escalations, scope.company.baseCurrency);

/** Stores the changes, hands the item to whoever should now hold it, and alerts those who are new to it. */
export async function routeItem(
  tx: CompanyTx,
  stored: ApprovalRow,
  changes: Partial<ApprovalRow>,
  approvers?: Approver[],
) {
  const approval = { ...stored, ...changes };
  const { id, baseAmount } = approval;
  const holders = holdersFor(tx, approvers ?? (await approversOf(tx)), approval);
  const before = fromJson(approval.assignedTo);
  const keepsAHolder = holders.some((holder) => before.includes(holder));
  const since = (keepsAHolder && approval.heldSince) || tx.now;
  await storeApproval(tx, id, { ...changes, assignedTo: toJson(holders), heldSince: since });
  if (before.length > 0) await unassign(tx, { id });
  if (holders.length === 0) return;
  await insertRows(
    tx,
    'assignments',
    holders.map((userId) => ({ userId, itemId: id, since, baseAmount })),
  );
  const newcomers = holders.filter((holder) => !before.includes(holder));
  await notify(tx, newcomers, { ...aboutItem(approval), kind: 'approval.requested', title: 'Approval needed' });
}

/** Takes the item off every desk. */
export async function closeApproval(tx: CompanyTx, id: string, changes: Partial<ApprovalRow> = {}) {
  const closed = { approvedBy: toJson([]), assignedTo: toJson([]), submittedAt: null, heldSince: null, chaseAt: null };
  await storeApproval(tx, id, { ...closed, ...changes });
  await unassign(tx, { id });
}

/** Call after a change to people, limits or stand-ins. */
export async function reroutePending(tx: CompanyTx) {
  // The scope's own company and people may predate the change.
  const company = await tx.db.selectFrom('companies').selectAll().executeTakeFirstOrThrow();
  const people = await tx.db.selectFrom('users').selectAll().where('active', '=', 1).execute();
  const approvers = people.map((person) => asApprover({ ...tx, company }, person));
  for (const approval of await tx.db.selectFrom('approvals').selectAll().where('chaseAt', 'is not', null).execute()) {
    const holders = holdersFor(tx, approvers, approval);
    if (fromJson(approval.assignedTo).sort().join() !== [...holders].sort().join())
      await routeItem(tx, approval, {}, approvers);
  }
}

/** Alerts whoever holds the item or, once it is decided, those who approved it and its authors. */
export async function alertDeciders(tx: CompanyTx, id: string, kind: string, title: string) {
  const approval = await loadApproval(tx, id);
  const approvers = fromJson(approval.trail)
    .filter(({ decision }) => decision === 'approved')
    .map(({ userId }) => userId);
  const people = approval.submittedAt ? fromJson(approval.assignedTo) : [...approvers, ...fromJson(approval.authors)];
  await notify(tx, people, { ...aboutItem(approval), kind, title });
}
