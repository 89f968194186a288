import {
  ANSWER_DAYS,
  type AttentionTotals,
  can,
  daysBetween,
  type MinorUnits,
  type Payment,
  type PaymentAttention,
  type paymentQuery,
  type Reason,
  sumMoney,
  toAmount,
} from '@payables/domain';
import type * as z from 'zod';
import { baseTotals } from '#platform/amounts';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { PaymentRow } from '#platform/database/tables/index';
import type { Scope } from '#platform/scope';
import { filterPayments, needingAttention, sumPayments } from './filter-payments.ts';
import { lapsedBy } from './lapsed-discounts.ts';
import { holdOn, isUnsent } from './send-payment.ts';
import { ownClaim } from './payees.ts';
import { allocationsOf } from './settlement.ts';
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
  const failedIds = rows.filter(({ status, disputed }) => status === 'failed' && !disputed).map(({ id }) => id);
  const unpaid =
    failedIds.length > 0
      ? await needingAttention(scope, 'failed').select('id').where('id', 'in', failedIds).execute()
      : [];
  return Promise.all(
    rows.map(async (row) => {
      const shown = (money: MinorUnits) => toAmount(money, row.currency);
      const own = await allocationsOf(scope, row.id);
      const attention = await attentionFor(scope, row);
      const isOthers = !ownClaim(scope, row.payeeId);
      const offered = {
        cancel: isUnsent(row),
        release: isOthers && attention?.code === 'needs_release',
        resolve: isOthers && isResolvable(row),
        pay_again: isOthers && unpaid.some(({ id }) => id === row.id),
      };
      const lapsed = row.method === 'transfer' && isUnsent(row) ? lapsedBy(scope.today, own) : [];
      const { bank, ...open } = row;
      return {
        ...open,
        attention,
        payeeAccount: bank && fromJson(bank).maskedAccount,
        amount: shown(row.amount),
        baseAmount: toAmount(row.baseAmount, scope.company.baseCurrency),
        sourceIds: own.map(({ sourceId }) => sourceId),
        allocations: own.map((share) => ({ ...share, amount: shown(share.amount), discount: shown(share.discount) })),
        lapsedDiscount: shown(sumMoney(lapsed.map(({ discount }) => discount))),
        events: fromJson(row.events),
        actions: (['cancel', 'release', 'resolve', 'pay_again'] as const).filter(
          (action) => offered[action] && can(scope.user.role, 'treasury'),
        ),
      };
    }),
  );
}

export const presentPayment = async (scope: Scope, row: PaymentRow) =>
  (await presentPayments(scope, [row]))[0] as Payment;

export async function listPayments(scope: Scope, query: z.infer<typeof paymentQuery>) {
  const { rows } = await filterPayments(scope, query);
  const isUpcoming = query.status?.join() === 'scheduled';
  const { items, nextCursor } = await (isUpcoming
    ? readPage(rows, query, ['payDate', 'id'], 'asc')
    : readPage(rows, query, ['id'], 'desc'));
  const isSummed = !query.cursor && (query.attention || query.bankFileId || isUpcoming);
  const totals = isSummed ? baseTotals(scope, await sumPayments(scope, query)) : null;
  return { items: await presentPayments(scope, items), nextCursor, totals };
}

export async function readAttention(scope: Scope): Promise<AttentionTotals> {
  const totalOf = async (attention: PaymentAttention) => {
    const { count, amount } = await sumPayments(scope, { attention });
    return { count, amount: toAmount(amount, scope.company.baseCurrency) };
  };
  return { unsent: await totalOf('unsent'), unanswered: await totalOf('unanswered'), failed: await totalOf('failed') };
}
