import {
  type Action,
  type Approvable,
  assignApprovers,
  can,
  decisionObstacle,
  type MinorUnits,
  type PageQuery,
  spellMoney,
  toAmount,
  toMoney,
  type WaitingItem,
} from '@payables/domain';
import { baseTotals } from '#platform/amounts';
import { together } from '#platform/database/batch';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { ApprovalRow, ItemRow } from '#platform/database/tables/index';
import type { Scope } from '#platform/scope';
import { loadApproval, pendingItem } from './approval-record.ts';
import { approvalsNeeded, approversOf, asApprover } from './assign.ts';
import { isEditable, isHeld, type ItemType, type ItemTypes } from './item-type.ts';

async function named(scope: Scope, ids: string[]) {
  const people = ids.length > 0 ? await scope.people() : undefined;
  return ids.map((id) => ({ id, name: people?.get(id)?.name ?? '' }));
}

/** Each row with the part of its record that all kinds share. A feature adds its own actions to `actions`. */
export const withApprovals = <Row extends ItemRow<string>>(scope: Scope, type: ItemType<Row>, rows: Row[]) =>
  together(rows, async (row) => ({ row, shared: await present(scope, type, row, await loadApproval(scope, row.id)) }));

async function present(scope: Scope, type: ItemType, row: ItemRow<string>, approval: ApprovalRow): Promise<Approvable> {
  const assignedTo = fromJson(approval.assignedTo);
  const isStuck = row.status === type.pendingStatus && assignedTo.length === 0;
  const amount = () => spellMoney(approval.baseAmount, scope.company.baseCurrency);
  return {
    id: row.id,
    version: row.version,
    createdBy: row.createdBy,
    createdAt: row.createdAt,
    approvals: fromJson(approval.trail),
    assignedTo,
    holders: await named(scope, assignedTo),
    heldSince: approval.heldSince,
    routingNote: isStuck
      ? `Nobody else can approve this. Invite an approver with a limit of ${amount()} or more.`
      : null,
    warnings: isEditable(row) ? [] : fromJson(approval.warnings),
    actions: sharedActions(scope, type, row, approval),
  };
}

function sharedActions(scope: Scope, type: ItemType, row: ItemRow<string>, approval: ApprovalRow): Action[] {
  const edits = can(scope.user.role, type.access) && type.mayEdit?.(scope, row) !== false;
  const decides = () =>
    !decisionObstacle(asApprover(scope, scope.user), pendingItem(approval), scope.company.baseCurrency);
  if (isEditable(row)) return edits ? ['edit', 'submit'] : [];
  if (row.status !== type.pendingStatus) return isHeld(type, row) && decides() ? ['approve'] : [];
  return [...(decides() ? (['approve', 'reject'] as const) : []), ...(edits ? (['recall'] as const) : [])];
}

const assignedToCaller = ({ db, user }: Scope) => db.selectFrom('assignments').where('userId', '=', user.id);

export const waitingTotals = (scope: Scope) =>
  assignedToCaller(scope)
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('count'),
      fn.coalesce(fn.sum<MinorUnits>('baseAmount'), lit(0 as MinorUnits)).as('amount'),
    ])
    .executeTakeFirstOrThrow();

export async function listWaiting(scope: Scope, types: ItemTypes, page: PageQuery) {
  const waiting = assignedToCaller(scope)
    .innerJoin('approvals', 'approvals.id', 'assignments.itemId')
    .select(['itemId', 'since', 'kind', 'warnings', 'assignments.baseAmount']);
  const { items, nextCursor } = await readPage(waiting, page, ['since', 'itemId'], 'asc');
  const listed = await together(items, async ({ itemId, since, kind, warnings, baseAmount }): Promise<WaitingItem> => {
    const type = types[kind];
    const row = await type.load(scope, itemId);
    const matchStatus = type.exceptions?.matchStatus(row) ?? 'none';
    return {
      ...(await type.describe(scope, row)),
      id: itemId,
      kind,
      version: row.version,
      amount: toAmount(row.total, row.currency),
      currency: row.currency,
      baseAmount: toAmount(baseAmount, scope.company.baseCurrency),
      heldSince: since,
      matchStatus,
      warnings: fromJson(warnings),
      flagged: fromJson(warnings).length > 0 || matchStatus === 'exception',
    };
  });
  return { items: listed, nextCursor, totals: page.cursor ? null : baseTotals(scope, await waitingTotals(scope)) };
}

export async function previewRoute(scope: Scope, amount: number) {
  const { baseCurrency } = scope.company;
  const baseAmount = toMoney(amount, baseCurrency);
  const holders = assignApprovers(
    await approversOf(scope),
    { baseAmount, authors: [], approvedBy: [] },
    0,
    baseCurrency,
  );
  return { holders: await named(scope, holders), approversNeeded: approvalsNeeded(scope, baseAmount) };
}
