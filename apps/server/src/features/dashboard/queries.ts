import {
  addDays,
  type Dashboard,
  DUE_SOON_DAYS,
  dueWindows,
  type Horizon,
  HORIZONS,
  type InvoiceStatus,
  type MinorUnits,
  type PaymentFilter,
  sumMoney,
  type Tile,
  toAmount,
} from '@payables/domain';
import { waitingTotals } from '#features/approvals';
import { sumLapsingDiscounts } from '#features/forecast';
import { countToReview } from '#features/intake';
import { filterInvoices, type InvoiceFilter, sumInvoices } from '#features/invoices';
import { sumPayments } from '#features/payments';
import { listPath } from '#platform/http/list-path';
import type { Scope } from '#platform/scope';

export async function readDashboard(scope: Scope, horizon: Horizon): Promise<Dashboard> {
  const { today, company } = scope;
  const shown = (money: MinorUnits) => toAmount(money, company.baseCurrency);
  const tileOf = ({ count, amount }: { count: number; amount: MinorUnits }, list: string): Tile => ({
    count,
    amount: shown(amount),
    list,
  });
  const invoices = async (filter: InvoiceFilter) =>
    tileOf(await sumInvoices(scope, filter), listPath('/invoices', filter));
  const payments = async (filter: PaymentFilter) =>
    tileOf(await sumPayments(scope, filter), listPath('/payments', filter));

  const days = await filterInvoices(scope, {
    owed: 'true',
    dueFrom: today,
    dueTo: addDays(today, Math.max(...HORIZONS)),
  })
    .select(({ fn }) => [
      'dueDate',
      'status',
      fn.countAll<number>().as('count'),
      fn.sum<MinorUnits>('baseBalance').as('amount'),
    ])
    .groupBy(['dueDate', 'status'])
    .execute();
  function due(dueFrom: string, dueTo: string, status?: InvoiceStatus) {
    const within = days.filter(({ dueDate }) => dueDate && dueDate >= dueFrom && dueDate <= dueTo);
    const chosen = status ? within.filter((day) => day.status === status) : within;
    return {
      count: chosen.reduce((sum, { count }) => sum + count, 0),
      amount: shown(sumMoney(chosen.map(({ amount }) => amount))),
      list: listPath('/invoices', { owed: 'true', dueFrom, dueTo, ...(status && { status: [status] }) }),
    };
  }
  const dueByStatus = (from: string, to: string) => ({
    awaiting: due(from, to, 'pending_approval'),
    approved: due(from, to, 'approved'),
    scheduled: due(from, to, 'scheduled'),
  });

  return {
    currency: company.baseCurrency,
    today,
    due: due(today, addDays(today, horizon)),
    dueByStatus: dueByStatus(today, addDays(today, horizon)),
    horizons: HORIZONS.map((length) => ({ days: length, ...due(today, addDays(today, length)) })),
    buckets: dueWindows(today, horizon).map(({ from, to }) => {
      const { awaiting, approved, scheduled } = dueByStatus(from, to);
      return {
        from,
        to,
        ...due(from, to),
        awaiting: awaiting.amount,
        approved: approved.amount,
        scheduled: scheduled.amount,
      };
    }),
    overdue: await invoices({ owed: 'true', dueTo: addDays(today, -1) }),
    scheduled: await payments({ status: ['scheduled'] }),
    readyToPay: await invoices({ owed: 'true', status: ['approved'], dueTo: addDays(today, DUE_SOON_DAYS) }),
    exceptions: await invoices({ matchStatus: 'exception', status: ['pending_approval', 'approved', 'scheduled'] }),
    waitingOnMe: tileOf(await waitingTotals(scope), '/approvals'),
    toReview: { count: await countToReview(scope), list: '/intake' },
    lapsingDiscounts: tileOf(await sumLapsingDiscounts(scope), '/discounts'),
    payments: {
      failed: await payments({ attention: 'failed' }),
      unsent: await payments({ attention: 'unsent' }),
      unanswered: await payments({ attention: 'unanswered' }),
    },
    started: await firstSteps(scope),
  };
}

async function firstSteps(scope: Scope) {
  const hasAny = async (table: 'vendors' | 'purchaseOrders' | 'invoices') =>
    (await scope.db.selectFrom(table).select('id').limit(1).execute()).length > 0;
  return {
    team: (await scope.people()).size > 1,
    vendors: await hasAny('vendors'),
    orders: await hasAny('purchaseOrders'),
    invoices: await hasAny('invoices'),
  };
}
