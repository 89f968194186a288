import { type ExpenseBody, type expensePatch, spellMoney, toAmount } from '@payables/domain';
import type * as z from 'zod';
import { dropApproval, isEditable, openApproval, rateFor, requireEditor } from '#features/approvals';
import { linkReceipts } from '#features/receipts';
import { enteredMoney } from '#platform/amounts';
import { audit, changesBetween } from '#platform/audit';
import type { ExpenseRow } from '#platform/database/tables/index';
import { broken, requireVersion } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { expenseApproval, loadExpense, readExpense } from './queries.ts';

const columnsOf = (tx: Tx, { category, date, paidBy, currency, fxRate, amount }: ExpenseBody) => ({
  category,
  date,
  paidBy,
  currency,
  fxRate: rateFor(tx, currency, fxRate),
  total: enteredMoney(amount, currency, 'amount'),
});

const shown = ({
  category,
  date,
  paidBy,
  total,
  currency,
  fxRate,
}: Pick<ExpenseRow, keyof ReturnType<typeof columnsOf>>) => ({
  Category: category,
  Date: date,
  'Paid by': paidBy,
  Amount: spellMoney(total, currency),
  Rate: fxRate,
});

export async function createExpense(tx: Tx, body: ExpenseBody) {
  const id = newId();
  await tx.db
    .insertInto('expenses')
    .values({ ...columnsOf(tx, body), id, status: 'draft', version: 1, createdBy: tx.user.id, createdAt: tx.now })
    .execute();
  await openApproval(tx, 'expense', id);
  await linkReceipts(tx, { type: 'expense', id }, body.receiptIds ?? [], 'receiptIds');
  await audit(tx, {
    refType: 'expense',
    refId: id,
    action: 'expense.created',
    summary: `Created an expense for ${body.category}`,
  });
  return readExpense(tx, id);
}

export async function editExpense(tx: Tx, id: string, patch: z.infer<typeof expensePatch>) {
  const row = await loadExpense(tx, id);
  requireEditor(tx, expenseApproval, row);
  requireVersion(row, patch.version);
  if (!isEditable(row)) throw broken('frozen', 'A submitted expense cannot be edited. Recall it first.');

  // A rate belongs to the currency that it was entered for.
  const fxRate = (patch.currency ?? row.currency) === row.currency ? row.fxRate : null;
  const columns = columnsOf(tx, { ...row, fxRate, amount: toAmount(row.total, row.currency), ...patch });
  await tx.db
    .updateTable('expenses')
    .set({ ...columns, version: row.version + 1 })
    .where('id', '=', id)
    .execute();
  if (patch.receiptIds) await linkReceipts(tx, { type: 'expense', id }, patch.receiptIds, 'receiptIds');
  const changes = changesBetween(shown(row), shown(columns));
  await audit(tx, {
    refType: 'expense',
    refId: id,
    action: 'expense.edited',
    summary: `Edited the expense for ${columns.category}`,
    changes,
  });
  return readExpense(tx, id);
}

export async function deleteExpense(tx: Tx, id: string) {
  const { actions, category } = await readExpense(tx, id);
  if (!actions.includes('delete'))
    throw broken('not_deletable', 'Only your own draft that nobody has decided on can be deleted.');
  await linkReceipts(tx, { type: 'expense', id }, [], 'receiptIds');
  await tx.db.deleteFrom('expenses').where('id', '=', id).execute();
  await dropApproval(tx, id);
  const summary = `Deleted the draft expense for ${category}`;
  await audit(tx, { refType: 'expense', refId: id, action: 'expense.deleted', summary });
  return {};
}
