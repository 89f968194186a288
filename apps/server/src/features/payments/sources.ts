// What a payment can pay: an approved invoice, or an approved expense that its owner paid for.
import {
  type Debt,
  earlyDiscount,
  type Money,
  NO_MONEY,
  type Reason,
  statusByBalance,
  subtractMoney,
  sumMoney,
  type Terms,
} from '@payables/domain';
import { sql } from 'kysely';
import { isHeld } from '#features/approvals';
import { balanceColumns, invoiceApproval, isApproved } from '#features/invoices';
import { postInvoice } from '#features/ledger';
import { fromJson, toFlag } from '#platform/database/json';
import type { ExpenseRow, InvoiceRow, PaymentRow, StoredBank } from '#platform/database/tables/index';
import { oldestFirst } from '#platform/ids';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';

export interface Payee {
  type: PaymentRow['payeeType'];
  id: string;
  name: string;
  bank: StoredBank | null;
  isChanging: boolean;
  town: string | null;
  country: string | null;
  email: string | null;
  terms?: Terms;
}

export interface Source extends Debt {
  id: string;
  type: 'invoice' | 'expense';
  label: string;
  currency: string;
  fxRate: number;
  payee: Payee;
  obstacle: Reason | null;
  /** Payments not yet made would take it past its total, because a failed one turned out to be paid. */
  isOvercommitted: boolean;
}

export async function loadPayee(scope: CompanyScope, type: Payee['type'], id: string): Promise<Payee> {
  const vendor =
    type === 'vendor'
      ? await scope.db.selectFrom('vendors').selectAll().where('id', '=', id).executeTakeFirst()
      : undefined;
  const account =
    vendor ?? (await scope.db.selectFrom('staffBanks').selectAll().where('id', '=', id).executeTakeFirst());
  const holder = vendor ?? (await scope.people()).get(id);
  return {
    type,
    id,
    name: holder?.name ?? '',
    email: holder?.email ?? null,
    bank: account?.bank ? fromJson(account.bank) : null,
    isChanging: Boolean(account?.pendingBank),
    town: vendor?.town ?? null,
    country: vendor?.country ?? null,
    terms: vendor && fromJson(vendor.terms),
  };
}

export function transferObstacle({ name, bank, isChanging }: Payee): Reason | null {
  if (isChanging)
    return { code: 'bank_change_pending', message: `New bank details for ${name} wait for a second person.` };
  return bank ? null : { code: 'no_bank_details', message: `${name} has no bank details.` };
}

/** What payments have done to a source: settled it, reserved it, or left it in doubt. */
async function paymentsOn({ db }: CompanyScope, sourceId: string) {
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

const atLeastZero = (money: Money) => (money > 0 ? money : NO_MONEY);
const notApproved = (label: string) => ({
  code: 'not_approved',
  message: `${label} is not an approved invoice or personal expense.`,
});
const inDoubt = (label: string) => ({
  code: 'on_hold',
  message: `A failed payment of ${label} was later reported as paid. Resolve that payment first.`,
});

/** A voided invoice may have been entered again, so a payment in doubt on it holds all of that vendor's invoices. */
async function doubtOnVoided({ db }: CompanyScope, vendorId: string) {
  const doubted = await db
    .selectFrom('payments')
    .select('id')
    .where('payeeId', '=', vendorId)
    .where('disputed', '=', sql.lit(1))
    .execute();
  if (doubted.length === 0) return null;
  const voided = await db
    .selectFrom('allocations')
    .innerJoin('invoices', 'invoices.id', 'allocations.sourceId')
    .select('label')
    .where(
      'paymentId',
      'in',
      doubted.map(({ id }) => id),
    )
    .where('status', '=', 'void')
    .executeTakeFirst();
  return voided ? inDoubt(voided.label) : null;
}

export async function invoiceSource(scope: CompanyScope, row: InvoiceRow): Promise<Source> {
  const { id, currency } = row;
  const label = row.number ?? 'This draft';
  const payee = await loadPayee(scope, 'vendor', row.vendorId ?? '');
  const available = atLeastZero(subtractMoney(row.balance, row.reserved));
  const held = isHeld(invoiceApproval, row)
    ? { code: 'on_hold', message: `${label} has a new exception, which must clear or be overridden.` }
    : await doubtOnVoided(scope, payee.id);
  return {
    id,
    type: 'invoice',
    label,
    currency,
    payee,
    available,
    fxRate: row.fxRate ?? 1,
    dueDate: row.dueDate ?? scope.today,
    isOvercommitted: row.reserved > row.balance,
    discount: payee.terms && row.issueDate ? earlyDiscount(payee.terms, row.issueDate, available, currency) : null,
    obstacle: row.kind !== 'invoice' || !isApproved(row) ? notApproved(label) : row.disputed ? inDoubt(label) : held,
  };
}

export async function expenseSource(scope: CompanyScope, row: ExpenseRow): Promise<Source> {
  const label = `${row.category} ${row.date}`;
  const { paid, reserved, disputed } = await paymentsOn(scope, row.id);
  const isPayable = row.paidBy === 'personal' && (row.status === 'approved' || row.status === 'reimbursed');
  return {
    id: row.id,
    type: 'expense',
    label,
    currency: row.currency,
    fxRate: row.fxRate ?? 1,
    dueDate: row.date,
    isOvercommitted: paid + reserved > row.total,
    payee: await loadPayee(scope, 'employee', row.createdBy),
    available: atLeastZero(subtractMoney(row.total, sumMoney([paid, reserved]))),
    discount: null,
    obstacle: !isPayable ? notApproved(label) : disputed ? inDoubt(label) : null,
  };
}

export const ownClaim = ({ user }: CompanyScope, payeeId: string): Reason | null =>
  payeeId === user?.id ? { code: 'self_approval', message: 'Someone else must pay your own reimbursement.' } : null;

export async function findSource(scope: CompanyScope, id: string) {
  const invoice = await scope.db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirst();
  if (invoice) return invoiceSource(scope, invoice);
  const expense = await scope.db.selectFrom('expenses').selectAll().where('id', '=', id).executeTakeFirst();
  return expense && expenseSource(scope, expense);
}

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
