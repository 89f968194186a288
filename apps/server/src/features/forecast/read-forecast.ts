import {
  daysBetween,
  type Forecast,
  type ForecastPeriod,
  type ForecastQuery,
  forecastWeeks,
  lastForecastDay,
  LAYERS,
  type MinorUnits,
  NO_MONEY,
  outlookOf,
  toAmount,
} from '@payables/domain';
import { listPath } from '#platform/http/list-path';
import type { Scope } from '#platform/scope';
import { chooseMovements, type EntryFilter, loadCashBook, project, totalOf } from './cash-book.ts';
import { type Movement, openView } from './cash-view.ts';

export async function readForecast(scope: Scope, { accountId }: ForecastQuery): Promise<Forecast> {
  const { today } = scope;
  const book = await loadCashBook(scope);
  const view = openView(scope, book.accounts, accountId);
  const projection = project(scope, book, view);
  const held = book.movements.filter(view.holds);
  const shown = (money: MinorUnits) => toAmount(money, view.currency);

  const sum = (among: Movement[], filter: EntryFilter) => totalOf(view, chooseMovements(today, among, filter));
  function tile(among: Movement[], filter: EntryFilter) {
    const { count, amount } = sum(among, filter);
    return { count, amount: shown(amount), list: listPath('/forecast/entries', { accountId, ...filter }) };
  }
  function period(dates: { from: string; to: string }): ForecastPeriod {
    const leaving = chooseMovements(today, held, dates);
    const layers = LAYERS.map((flow) => [flow, tile(leaving, { ...dates, flow })]);
    return {
      ...dates,
      outflow: tile(leaving, dates),
      layers: Object.fromEntries(layers),
      inflow: tile(held, { ...dates, flow: 'inflow' }),
      closing: shown(projection.balances[daysBetween(today, dates.to)] ?? NO_MONEY),
    };
  }

  const sinceBalance = sum(held, { flow: 'received' }).amount - sum(held, { flow: 'sent' }).amount;
  const outlook = outlookOf(projection);
  return {
    ...outlook,
    currency: view.currency,
    today,
    balance: shown(projection.balance),
    balanceDate: view.accounts.map(({ balanceDate }) => balanceDate).sort()[0] ?? null,
    sent: tile(held, { flow: 'sent' }),
    received: tile(held, { flow: 'received' }),
    opening: shown((projection.balance + sinceBalance) as MinorUnits),
    balances: projection.balances.map(shown),
    untilLowest: tile(held, { from: today, to: outlook.lowest.day }),
    whole: period({ from: today, to: lastForecastDay(today) }),
    weeks: forecastWeeks(today).map(period),
    accounts: book.accounts.map(({ id, name, currency, rate, balance, balanceDate }) => ({
      ...outlookOf(project(scope, book, openView(scope, book.accounts, id))),
      id,
      name,
      currency,
      rate,
      balance: toAmount(balance, currency),
      balanceDate,
    })),
  };
}
