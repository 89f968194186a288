import { type ItemKind, NO_MONEY, type PendingItem } from '@payables/domain';
import { fromJson, toJson } from '#platform/database/json';
import type { ApprovalRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx, Tx } from '#platform/write';

export const loadApproval = ({ db }: CompanyScope, id: string) =>
  db.selectFrom('approvals').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const storeApproval = ({ db }: CompanyTx, id: string, changes: Partial<ApprovalRow>) =>
  db.updateTable('approvals').set(changes).where('id', '=', id).execute();

export const pendingItem = (approval: ApprovalRow): PendingItem => ({
  baseAmount: approval.baseAmount,
  authors: fromJson(approval.authors),
  approvedBy: fromJson(approval.approvedBy),
});

/** Call on creating an item. */
export async function openApproval({ db, user }: CompanyTx, kind: ItemKind, id: string) {
  await db
    .insertInto('approvals')
    .values({
      id,
      kind,
      authors: toJson(user ? [user.id] : []),
      trail: toJson([]),
      approvedBy: toJson([]),
      assignedTo: toJson([]),
      warnings: toJson([]),
      baseAmount: NO_MONEY,
      title: '',
      escalations: 0,
    })
    .execute();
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
