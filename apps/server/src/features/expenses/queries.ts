import { can, type Expense, expenseSchema, type PageQuery, toAmount } from '@payables/domain';
import { type ItemType, withApprovals } from '#features/approvals';
import { receiptsLinkedTo } from '#features/receipts';
import { readPage } from '#platform/database/listing';
import type { ExpenseRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';
import { cardWarnings } from './card-warning.ts';

function visibleExpenses({ db, user }: Scope) {
  const all = db.selectFrom('expenses').selectAll();
  if (!can(user.role, 'review')) return all.where('createdBy', '=', user.id);
  return all.where((row) => row('createdBy', '=', user.id).or('status', '<>', 'draft'));
}

export async function loadExpense(scope: Scope, id: string) {
  const row = await visibleExpenses(scope).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('expense');
  return row;
}

const ownerName = async (scope: Scope, row: ExpenseRow) => (await scope.people()).get(row.createdBy)?.name ?? '';

/** One that has been decided on stays, since a trail is never erased. */
const isDeletable = ({ actions, approvals }: Pick<Expense, 'actions' | 'approvals'>) =>
  actions.includes('edit') && approvals.length === 0;

async function payDates({ db }: Scope, ids: string[]) {
  const payments = await db
    .selectFrom('allocations')
    .innerJoin('payments', 'payments.id', 'allocations.paymentId')
    .select(['sourceId', 'payments.status', 'payDate', 'paidOn'])
    .where('sourceId', 'in', ['', ...ids])
    .orderBy('payDate')
    .execute();
  const standing = payments.filter(({ status }) => status !== 'failed' && status !== 'cancelled');
  return new Map(standing.map(({ sourceId, payDate, paidOn }) => [sourceId, paidOn ?? payDate]));
}

async function presentExpenses(scope: Scope, rows: ExpenseRow[]): Promise<Expense[]> {
  const ids = rows.map(({ id }) => id);
  const receipts = await receiptsLinkedTo(scope, ids);
  const payDateOf = await payDates(scope, ids);
  const charges = await scope.db
    .selectFrom('cardTransactions')
    .select(['id', 'receiptId'])
    .where('receiptId', 'in', ['', ...receipts.map(({ id }) => id)])
    .execute();
  return Promise.all(
    (await withApprovals(scope, expenseApproval, rows)).map(async ({ row, shared }) => {
      const attached = receipts.filter(({ linkedId }) => linkedId === row.id);
      return {
        ...row,
        ...shared,
        actions: isDeletable(shared) ? [...shared.actions, 'delete'] : shared.actions,
        cardTxnId: charges.find(({ receiptId }) => attached.some(({ id }) => id === receiptId))?.id ?? null,
        payDate: payDateOf.get(row.id) ?? null,
        userId: row.createdBy,
        userName: await ownerName(scope, row),
        amount: toAmount(row.total, row.currency),
        receiptIds: attached.map(({ id }) => id),
        fileKeys: attached.map(({ fileKey }) => fileKey),
      };
    }),
  );
}

export const readExpense = async (scope: Scope, id: string) =>
  (await presentExpenses(scope, [await loadExpense(scope, id)]))[0] as Expense;

export async function listExpenses(scope: Scope, page: PageQuery) {
  const { items, nextCursor } = await readPage(visibleExpenses(scope), page, ['id'], 'desc');
  return { items: await presentExpenses(scope, items), nextCursor };
}

export const expenseApproval: ItemType<ExpenseRow> = {
  kind: 'expense',
  table: 'expenses',
  noun: 'expense',
  access: 'member',
  schema: expenseSchema,
  pendingStatus: 'pending',
  rejectedStatus: 'rejected',
  load: loadExpense,
  read: readExpense,
  describe: async (scope, row) => ({ title: await ownerName(scope, row), subtitle: row.category }),
  warnings: cardWarnings,
  mayEdit: ({ user }, row) => row.createdBy === user.id,
};
