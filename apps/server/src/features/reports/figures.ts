// What the reports share: sums in both currencies, vendors' names and the period asked for.
import {
  type Figure,
  gatherBy,
  type MinorUnits,
  monthStart,
  type ReportPeriodFilter,
  sumMoney,
  toAmount,
} from '@payables/domain';
import { broken } from '#platform/errors';
import type { Scope } from '#platform/scope';

export interface Sum {
  currency: string;
  amount: MinorUnits;
  baseAmount: MinorUnits;
}

export const baseSum = ({ company }: Scope, sums: Sum[]) =>
  toAmount(sumMoney(sums.map(({ baseAmount }) => baseAmount)), company.baseCurrency);

export function figureOf(scope: Scope, sums: Sum[]): Figure {
  const foreign = sums.filter(({ currency }) => currency !== scope.company.baseCurrency);
  return {
    amount: baseSum(scope, sums),
    foreign: [...gatherBy(foreign, ({ currency }) => currency)]
      .map(([currency, parts]) => ({
        currency,
        amount: toAmount(sumMoney(parts.map(({ amount }) => amount)), currency),
      }))
      .filter(({ amount }) => amount !== 0)
      .sort((a, b) => a.currency.localeCompare(b.currency)),
  };
}

/** A function that adds the vendor's name to any of these rows. */
export async function vendorNamer({ db }: Scope, rows: { vendorId: string }[]) {
  const ids = [...new Set(rows.map(({ vendorId }) => vendorId))];
  // A page names a few vendors and a summary most of them, too many for one query's parameters.
  const all = db.selectFrom('vendors').select(['id', 'name']);
  const vendors = ids.length === 0 ? [] : await (ids.length <= 200 ? all.where('id', 'in', ids) : all).execute();
  const names = new Map(vendors.map(({ id, name }) => [id, name]));
  return (vendorId: string) => ({ vendorId, vendorName: names.get(vendorId) ?? '' });
}

/** The rows as the API shows them: with the vendor's name, and amounts in place of minor units. */
export async function presentRows<Row extends Sum & { vendorId: string }>(scope: Scope, rows: Row[]) {
  const named = await vendorNamer(scope, rows);
  return rows.map((row) => ({
    ...(row as Omit<Row, 'amount' | 'baseAmount'>),
    ...named(row.vendorId),
    amount: toAmount(row.amount, row.currency),
    baseAmount: baseSum(scope, [row]),
  }));
}

export const largestFirst = (a: { total: Figure }, b: { total: Figure }) => b.total.amount - a.total.amount;

export function periodOf({ today }: Scope, { to = today, from = monthStart(to) }: ReportPeriodFilter) {
  if (from > to) throw broken('invalid', 'The period must not end before it starts.', 'to');
  return { from, to };
}
