// What payments and credits have done to an invoice or an expense.
import { isDeepStrictEqual } from 'node:util';
import { type MinorUnits, NO_MONEY, statusByBalance, subtractMoney, sumMoney } from '@payables/domain';
import { balanceColumns } from '#features/invoices';
import { creditsOn, paymentShares, postInvoice } from '#features/ledger';
import { lookUp, together } from '#platform/database/batch';
import { toFlag } from '#platform/database/json';
import { findRow, loadRow, updateRow } from '#platform/database/rows';
import type { ExpenseRow, InvoiceRow } from '#platform/database/tables/index';
import { oldestFirst } from '#platform/ids';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';

/** What payments have done to a source: settled it, reserved it, or left it in doubt. */
export async function paymentsOn(scope: CompanyScope, sourceId: string) {
  const allocations = await paymentShares(scope, sourceId);
  const sum = (...statuses: string[]) =>
    sumMoney(
      allocations
        .filter(({ status }) => statuses.includes(status))
        .flatMap(({ amount, discount }) => [amount, discount]),
    );
  return {
    paid: sum('paid'),
    reserved: sum('scheduled', 'processing'),
    disputed: allocations.some(({ disputed }) => disputed),
  };
}

async function creditedOn(scope: CompanyScope, invoiceId: string) {
  const credits = await creditsOn.invoice(scope, invoiceId);
  return sumMoney(credits.map(({ amount }) => amount));
}

export const atLeastZero = (money: MinorUnits) => (money > 0 ? money : NO_MONEY);

/** It is void, or its payments, made or not, and its credits add up to more than its total. */
export async function isOverpaid(scope: CompanyScope, sourceId: string) {
  const { paid, reserved } = await paymentsOn(scope, sourceId);
  const source = (await findRow(scope, 'invoices', sourceId)) ?? (await findRow(scope, 'expenses', sourceId));
  return (
    source?.status === 'void' || paid + reserved + (await creditedOn(scope, sourceId)) > (source?.total ?? Infinity)
  );
}

const allocationsByPayment = lookUp(
  (db, ids) => db.selectFrom('allocations').selectAll().where('paymentId', 'in', ids),
  'paymentId',
);

export const allocationsOf = (scope: CompanyScope, paymentId: string) =>
  allocationsByPayment(scope, paymentId).then(oldestFirst);

async function settleExpense(tx: CompanyTx, row: ExpenseRow) {
  const status = (await paymentsOn(tx, row.id)).paid >= row.total ? 'reimbursed' : 'approved';
  if (status !== row.status) await updateRow(tx, 'expenses', row.id, { status });
}

async function settleInvoice(tx: CompanyTx, row: InvoiceRow) {
  await postInvoice(tx, row);
  if (row.status === 'void') return;
  const { paid, reserved, disputed } = await paymentsOn(tx, row.id);
  const balance = atLeastZero(subtractMoney(row.total, sumMoney([paid, await creditedOn(tx, row.id)])));
  const status = statusByBalance(balance, reserved);
  const settled = {
    ...balanceColumns(tx, { ...row, balance, status }),
    status,
    reserved,
    disputed: toFlag(disputed),
  } as const;
  if (!isDeepStrictEqual({ ...row, ...settled }, row)) await updateRow(tx, 'invoices', row.id, settled);
}

/** Works each source's balance and status out afresh from all its payments, so the order of events cannot matter. */
export async function settleSources(tx: CompanyTx, paymentId: string) {
  await together(await allocationsOf(tx, paymentId), async ({ sourceId, sourceType }) =>
    sourceType === 'invoice'
      ? settleInvoice(tx, await loadRow(tx, 'invoices', sourceId, 'invoice'))
      : settleExpense(tx, await loadRow(tx, 'expenses', sourceId, 'expense')),
  );
}
