import {
  type CashEntryQuery,
  dailyBalances,
  type Day,
  gatherBy,
  LAYERS,
  type MinorUnits,
  notBefore,
  type Projection,
  sumMoney,
} from '@payables/domain';
import type { CompanyScope } from '#platform/scope';
import { type CashView, inBase, loadAccounts, type Movement } from './cash-view.ts';
import { loadCommitments } from './commitments.ts';
import { invoicesByDay } from './open-invoices.ts';

/** Leaves a few hundred movements, however many records there are. */
const sumByDay = (movements: Movement[]) =>
  [
    ...gatherBy(
      movements,
      ({ flow, date, currency, accountId }) => `${flow} ${date} ${currency} ${accountId}`,
    ).values(),
  ].map((alike): Movement => {
    const { flow, date, currency, accountId } = alike[0] as Movement;
    return {
      flow,
      date,
      currency,
      accountId,
      count: alike.reduce((sum, { count }) => sum + count, 0),
      amount: sumMoney(alike.map(({ amount }) => amount)),
      baseAmount: sumMoney(alike.map(({ baseAmount }) => baseAmount)),
    };
  });

/** All that a forecast is made of, for any view of it. */
export async function loadCashBook(scope: CompanyScope) {
  const accounts = await loadAccounts(scope);
  const commitments = await loadCommitments(scope, accounts);
  const movements = sumByDay([...(await invoicesByDay(scope)), ...commitments]);
  const minimums = await scope.db.selectFrom('cashMinimums').selectAll().execute();
  return { accounts, commitments, movements, minimums };
}
export type CashBook = Awaited<ReturnType<typeof loadCashBook>>;

export type EntryFilter = Pick<CashEntryQuery, 'flow' | 'from' | 'to'>;

/** A figure and its list are both chosen by this, so they always agree. */
export function chooseMovements<Item extends Movement>(today: Day, items: Item[], { flow, from, to }: EntryFilter) {
  const flows: readonly string[] = flow ? [flow] : LAYERS;
  return items.filter((item) => {
    const day = notBefore(today, item.date);
    return (!from || day >= from) && (!to || day <= to) && flows.includes(item.flow);
  });
}

export const totalOf = (view: CashView, movements: Movement[]) => ({
  count: movements.reduce((sum, { count }) => sum + count, 0),
  amount: sumMoney(movements.map(view.worth)),
});

export function project(scope: CompanyScope, book: CashBook, view: CashView): Projection & { balance: MinorUnits } {
  const balance = sumMoney(
    view.accounts.map(({ balance: amount, currency, rate }) =>
      view.worth({ amount, baseAmount: inBase(scope, amount, currency, rate) }),
    ),
  );
  const changes = book.movements.filter(view.holds).map((movement) => ({
    date: movement.date,
    amount: view.worth(movement) * (movement.flow === 'inflow' || movement.flow === 'received' ? 1 : -1),
  }));
  return {
    today: scope.today,
    currency: view.currency,
    minimum: book.minimums.find(({ id }) => id === view.id)?.minimum ?? null,
    balance,
    balances: dailyBalances(scope.today, balance, changes),
  };
}
