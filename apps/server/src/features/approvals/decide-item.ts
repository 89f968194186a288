import { decisionObstacle, REMIND_AFTER_DAYS, type TrailEntry } from '@payables/domain';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { ApprovalRow } from '#platform/database/tables/index';
import { broken, Refusal, requireVersion } from '#platform/errors';
import { notify } from '#platform/notify';
import type { Tx } from '#platform/write';
import { loadApproval, pendingItem, storeApproval } from './approval-record.ts';
import { aboutItem, approvalsNeeded, asApprover, closeApproval, routeItem } from './assign.ts';
import { daysAfter } from './chase.ts';
import { isHeld, type ItemType } from './item-type.ts';
import { moveItem, notPending } from './move-item.ts';

export async function approveItem(tx: Tx, type: ItemType, id: string, version: number, overrideReason?: string | null) {
  const seen = await type.load(tx, id);
  const row = (await type.exceptions?.recheck(tx, seen)) ?? seen;
  requireVersion(row, version);
  const held = isHeld(type, row);
  if (row.status !== type.pendingStatus && !held) throw notPending(type);
  const approval = await requireDecider(tx, id);
  const overrides = type.exceptions?.areOpen(row) === true;
  if (overrides && !overrideReason) {
    throw broken(
      'override_required',
      `This ${type.noun} has exceptions. Give a reason to approve it anyway.`,
      'overrideReason',
    );
  }

  if (overrides) await type.exceptions?.override(tx, row);
  const trail = await recordDecision(tx, approval, 'approved', overrides ? (overrideReason ?? null) : null);
  if (held) return void (await storeApproval(tx, id, { trail }));

  const approvedBy = [...fromJson(approval.approvedBy), tx.user.id];
  if (approvedBy.length < approvalsNeeded(tx, approval.baseAmount)) {
    // The second approver's wait starts now.
    return routeItem(tx, approval, {
      trail,
      approvedBy: toJson(approvedBy),
      submittedAt: tx.now,
      escalations: 0,
      chaseAt: daysAfter(tx.now, REMIND_AFTER_DAYS),
    });
  }
  const isForeign = row.currency !== tx.company.baseCurrency;
  await closeApproval(tx, id, {
    trail,
    approvedAt: tx.now,
    ...(isForeign && { approvedCurrency: row.currency, approvedRate: row.fxRate }),
  });
  await moveItem(tx, type, row, 'approved');
  await notify(tx, fromJson(approval.authors), {
    ...aboutItem(approval),
    kind: 'approval.approved',
    title: `Approved by ${tx.user.name}`,
  });
}

export async function rejectItem(tx: Tx, type: ItemType, id: string, version: number, reason: string) {
  const row = await type.load(tx, id);
  requireVersion(row, version);
  if (row.status !== type.pendingStatus) throw notPending(type);
  const approval = await requireDecider(tx, id);

  await closeApproval(tx, id, { trail: await recordDecision(tx, approval, 'rejected', reason) });
  await moveItem(tx, type, row, type.rejectedStatus);
  await notify(tx, fromJson(approval.authors), {
    ...aboutItem(approval),
    kind: 'approval.rejected',
    title: `Rejected by ${tx.user.name}`,
    body: `${approval.title}: ${reason}`,
  });
}

async function requireDecider(tx: Tx, id: string) {
  const approval = await loadApproval(tx, id);
  // Read under the lock: the limit may have changed since the request was let in.
  const decider = (await tx.people()).get(tx.user.id) ?? tx.user;
  const obstacle = decisionObstacle(asApprover(tx, decider), pendingItem(approval), tx.company.baseCurrency);
  if (obstacle) throw new Refusal(422, [obstacle]);
  return approval;
}

/** Audits the decision, and answers the trail with it added. */
async function recordDecision(
  tx: Tx,
  { id, kind, title, trail }: ApprovalRow,
  decision: TrailEntry['decision'],
  reason: string | null,
) {
  const verb = decision === 'rejected' ? 'Rejected' : reason ? 'Overrode the exceptions of' : 'Approved';
  await audit(tx, {
    refType: kind,
    refId: id,
    action: `${kind}.${decision}`,
    summary: `${verb} ${title}${reason ? `: ${reason}` : ''}`,
  });
  return toJson([...fromJson(trail), { userId: tx.user.id, userName: tx.user.name, decision, reason, at: tx.now }]);
}
