import { type ItemKind, NO_MONEY, type PendingItem } from '@payables/domain';
import { fromJson, toJson } from '#platform/database/json';
import { insertRows, loadRow, updateRow } from '#platform/database/rows';
import type { ApprovalRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx, Tx } from '#platform/write';

export const loadApproval = (scope: CompanyScope, id: string) => loadRow(scope, 'approvals', id, 'record');

export const storeApproval = (tx: CompanyTx, id: string, changes: Partial<ApprovalRow>) =>
  updateRow(tx, 'approvals', id, changes);

export const pendingItem = (approval: ApprovalRow): PendingItem => ({
  baseAmount: approval.baseAmount,
  authors: fromJson(approval.authors),
  approvedBy: fromJson(approval.approvedBy),
});

/** Call on creating an item. */
export async function openApproval(tx: CompanyTx, kind: ItemKind, id: string) {
  await insertRows(tx, 'approvals', [
    {
      id,
      kind,
      authors: toJson(tx.user ? [tx.user.id] : []),
      trail: toJson([]),
      approvedBy: toJson([]),
      assignedTo: toJson([]),
      warnings: toJson([]),
      baseAmount: NO_MONEY,
      title: '',
      escalations: 0,
    },
  ]);
}

export const withAuthor = (approval: ApprovalRow, userId: string) =>
  toJson([...new Set([...fromJson(approval.authors), userId])]);

/** Call on editing an item: whoever edits it can never decide on it. */
export async function addAuthor(tx: Tx, id: string) {
  await storeApproval(tx, id, { authors: withAuthor(await loadApproval(tx, id), tx.user.id) });
}

/** Call on deleting an item. */
export async function dropApproval({ db }: Tx, id: string) {
  await db.deleteFrom('approvals').where('id', '=', id).execute();
}
