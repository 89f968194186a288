import {
  ANSWER_DAYS,
  can,
  daysBetween,
  type Money,
  type PageQuery,
  type Payable,
  type Payment,
  type paymentQuery,
  type Reason,
  toAmount,
} from '@payables/domain';
import type * as z from 'zod';
import { filterInvoices } from '#features/invoices';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { PaymentRow } from '#platform/database/tables/index';
import type { Scope } from '#platform/scope';
import { filterPayments, sumPayments } from './filter-payments.ts';
import { holdOn, isUnsent } from './send-payment.ts';
import { allocationsOf, expenseSource, invoiceSource, ownClaim, type Source, transferObstacle } from './sources.ts';
import { isResolvable } from './steer-payment.ts';

async function attentionFor(scope: Scope, row: PaymentRow): Promise<Reason | null> {
  if (row.disputed)
    return {
      code: 'paid_after_failed',
      message: 'Reported as paid after it had failed. Check with the bank, then resolve it.',
    };
  if (isUnsent(row)) {
    const needsFile =
      row.status === 'processing'
        ? { code: 'needs_bank_file', message: 'Put this in a bank file and upload it to your bank.' }
        : null;
    return (await holdOn(scope, row)) ?? needsFile;
  }
  const days = daysBetween(row.payDate, scope.today);
  if (row.status !== 'processing' || days < ANSWER_DAYS) return null;
  return {
    code: 'no_answer',
    message: `No answer for ${days} days. Import a bank report, or check your statement and resolve it.`,
  };
}

export async function presentPayments(scope: Scope, rows: PaymentRow[]): Promise<Payment[]> {
  const allocations =
    rows.length > 0
      ? await allocationsOf(
          scope,
          rows.map(({ id }) => id),
        )
      : [];
  return Promise.all(
    rows.map(async (row) => {
      const shown = (money: Money) => toAmount(money, row.currency);
      const own = allocations.filter(({ paymentId }) => paymentId === row.id);
      const attention = await attentionFor(scope, row);
      const offered = {
        cancel: isUnsent(row),
        release: attention?.code === 'needs_release',
        resolve: isResolvable(row),
      };
      const { bank, ...open } = row;
      return {
        ...open,
        attention,
        payeeAccount: bank && fromJson(bank).maskedAccount,
        amount: shown(row.amount),
        baseAmount: toAmount(row.baseAmount, scope.company.baseCurrency),
        sourceIds: own.map(({ sourceId }) => sourceId),
        allocations: own.map((share) => ({ ...share, amount: shown(share.amount), discount: shown(share.discount) })),
        events: fromJson(row.events),
        actions: (['cancel', 'release', 'resolve'] as const).filter(
          (action) => offered[action] && can(scope.user.role, 'treasury'),
        ),
      };
    }),
  );
}

export const presentPayment = async (scope: Scope, row: PaymentRow) =>
  (await presentPayments(scope, [row]))[0] as Payment;

export async function listPayments(scope: Scope, query: z.infer<typeof paymentQuery>) {
  const { items, nextCursor } = await readPage((await filterPayments(scope, query)).rows, query, ['id'], 'desc');
  return { items: await presentPayments(scope, items), nextCursor };
}

export const scheduledTotals = (scope: Scope) => sumPayments(scope, { status: ['scheduled'] });

const asPayable = (
  scope: Scope,
  { id, type, label, payee, currency, dueDate, available, discount, obstacle }: Source,
): Payable => ({
  id,
  label,
  currency,
  dueDate,
  sourceType: type,
  payeeType: payee.type,
  payeeId: payee.id,
  payeeName: payee.name,
  payeeAccount: payee.bank?.maskedAccount ?? null,
  available: toAmount(available, currency),
  discount:
    discount && discount.until >= scope.today ? { ...discount, amount: toAmount(discount.amount, currency) } : null,
  obstacle: obstacle ?? ownClaim(scope, payee.id),
  transferObstacle: transferObstacle(payee),
});

export async function listPayables(scope: Scope, page: PageQuery) {
  const invoices = await readPage(
    filterInvoices(scope, { owed: 'true', status: ['approved'] }).selectAll(),
    page,
    ['dueDate', 'id'],
    'asc',
  );
  const claims = scope.db
    .selectFrom('expenses')
    .selectAll()
    .where('status', '=', 'approved')
    .where('paidBy', '=', 'personal');
  const expenses = page.cursor ? [] : await claims.orderBy('date').execute();
  const sources = await Promise.all([
    ...invoices.items.map((row) => invoiceSource(scope, row)),
    ...expenses.map((row) => expenseSource(scope, row)),
  ]);
  return {
    items: sources.filter(({ available }) => available > 0).map((source) => asPayable(scope, source)),
    nextCursor: invoices.nextCursor,
  };
}
