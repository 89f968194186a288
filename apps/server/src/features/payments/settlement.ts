// What payments and credits have done to an invoice or an expense.
import { type Money, NO_MONEY, statusByBalance, subtractMoney, sumMoney } from '@payables/domain';
import { balanceColumns } from '#features/invoices';
import { postInvoice } from '#features/ledger';
import { toFlag } from '#platform/database/json';
import { oldestFirst } from '#platform/ids';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';

/** What payments have done to a source: settled it, reserved it, or left it in doubt. */
export async function paymentsOn({ db }: CompanyScope, sourceId: string) {
  const allocations = await db
    .selectFrom('allocations')
    .innerJoin('payments', 'payments.id', 'allocations.paymentId')
    .select(['allocations.amount', 'discount', 'status', 'disputed'])
    .where('sourceId', '=', sourceId)
    .execute();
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

async function creditedOn({ db }: CompanyScope, invoiceId: string) {
  const credits = await db
    .selectFrom('credits')
    .select('amount')
    .where('invoiceId', '=', invoiceId)
    .where('undoneAt', 'is', null)
    .execute();
  return sumMoney(credits.map(({ amount }) => amount));
}

export const atLeastZero = (money: Money) => (money > 0 ? money : NO_MONEY);

/** Its payments, made or not, and its credits add up to more than its total. */
export async function isOverpaid(scope: CompanyScope, sourceId: string) {
  const { paid, reserved } = await paymentsOn(scope, sourceId);
  const totalIn = (table: 'invoices' | 'expenses') =>
    scope.db.selectFrom(table).select('total').where('id', '=', sourceId).executeTakeFirst();
  const source = (await totalIn('invoices')) ?? (await totalIn('expenses'));
  return !!source && paid + reserved + (await creditedOn(scope, sourceId)) > source.total;
}

export const allocationsOf = ({ db }: CompanyScope, paymentIds: string[]) =>
  db.selectFrom('allocations').selectAll().where('paymentId', 'in', paymentIds).execute().then(oldestFirst);

/** Works each source's balance and status out afresh from all its payments, so the order of events cannot matter. */
export async function settleSources(tx: CompanyTx, paymentId: string) {
  for (const { sourceId, sourceType } of await allocationsOf(tx, [paymentId])) {
    const { paid, reserved, disputed } = await paymentsOn(tx, sourceId);
    if (sourceType === 'expense') {
      const { total } = await tx.db
        .selectFrom('expenses')
        .select('total')
        .where('id', '=', sourceId)
        .executeTakeFirstOrThrow();
      await tx.db
        .updateTable('expenses')
        .set({ status: paid >= total ? 'reimbursed' : 'approved' })
        .where('id', '=', sourceId)
        .execute();
      continue;
    }
    const row = await tx.db.selectFrom('invoices').selectAll().where('id', '=', sourceId).executeTakeFirstOrThrow();
    await postInvoice(tx, row);
    if (row.status === 'void') continue;
    const balance = atLeastZero(subtractMoney(row.total, sumMoney([paid, await creditedOn(tx, sourceId)])));
    const status = statusByBalance(balance, reserved);
    const changes = {
      ...balanceColumns(tx, { ...row, balance, status }),
      status,
      reserved,
      disputed: toFlag(disputed),
    } as const;
    await tx.db.updateTable('invoices').set(changes).where('id', '=', sourceId).execute();
  }
}
