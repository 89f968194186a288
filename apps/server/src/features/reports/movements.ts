// The reports over a period: its entries, and their sums by kind, vendor and month.
import {
  addDays,
  type EntriesFilter,
  ENTRY_TYPES,
  gatherBy,
  type MinorUnits,
  type Movement,
  MOVEMENT_OF,
  NO_MONEY,
  type PageQuery,
  type ReportPeriodFilter,
  type RollForward,
  type Spend,
  subtractMoney,
} from '@payables/domain';
import { sql, type SqlBool } from 'kysely';
import { readPage } from '#platform/database/listing';
import type { Scope } from '#platform/scope';
import { owedOn } from './aging.ts';
import { figureOf, largestFirst, periodOf, presentRows, type Sum, vendorNamer } from './figures.ts';

const dateOf = ({ movement }: EntriesFilter) => (movement === 'spend' ? 'issueDate' : 'day');

function entries(scope: Scope, filter: EntriesFilter) {
  const { vendorId, movement } = filter;
  const { from, to } = periodOf(scope, filter);
  let rows = scope.db.selectFrom('ledger').where(dateOf(filter), '>=', from).where(dateOf(filter), '<=', to);
  if (vendorId) rows = rows.where('vendorId', '=', vendorId);
  // In the words of the partial index, or SQLite would not use it.
  if (movement === 'spend') return rows.where(sql<SqlBool>`type in ('invoice', 'credit_note')`);
  const types = ENTRY_TYPES.filter((type) => MOVEMENT_OF[type] === movement);
  return movement ? rows.where('type', 'in', types) : rows;
}

const summed = (scope: Scope, filter: EntriesFilter) =>
  entries(scope, filter).select(({ fn }) => [
    'currency',
    fn.sum<MinorUnits>('amount').as('amount'),
    fn.sum<MinorUnits>('baseAmount').as('baseAmount'),
  ]);

export const sumOfEntries = async (scope: Scope, filter: EntriesFilter) =>
  figureOf(scope, await summed(scope, filter).groupBy('currency').execute());

export async function pageOfEntries(scope: Scope, query: EntriesFilter & PageQuery) {
  const page = await readPage(entries(scope, query).selectAll(), query, [dateOf(query), 'id'], 'asc');
  const rows = page.items.map((row) => ({
    ...row,
    paymentId: row.type === 'payment' || row.type === 'discount' ? row.causeId : null,
  }));
  return { ...page, items: await presentRows(scope, rows) };
}

const negated = ({ currency, amount, baseAmount }: Sum) => ({
  currency,
  amount: subtractMoney(NO_MONEY, amount),
  baseAmount: subtractMoney(NO_MONEY, baseAmount),
});

/** Opening and closing come from balances and the rest from entries, so that each checks the other. */
export async function readRollForward(scope: Scope, filter: ReportPeriodFilter): Promise<RollForward> {
  const { vendorId } = filter;
  const { from, to } = periodOf(scope, filter);
  const sums = await summed(scope, { from, to, vendorId }).select('type').groupBy(['type', 'currency']).execute();
  const moved = (movement: Movement) => sums.filter(({ type }) => MOVEMENT_OF[type] === movement);
  return {
    currency: scope.company.baseCurrency,
    from,
    to,
    opening: await owedOn(scope, { asOf: addDays(from, -1), vendorId }),
    invoices: figureOf(scope, moved('invoices')),
    credits: figureOf(scope, moved('credits').map(negated)),
    discounts: figureOf(scope, moved('discounts').map(negated)),
    payments: figureOf(scope, moved('payments').map(negated)),
    closing: await owedOn(scope, { asOf: to, vendorId }),
  };
}

export async function readSpend(scope: Scope, filter: ReportPeriodFilter): Promise<Spend> {
  const sums = await summed(scope, { ...filter, movement: 'spend' })
    .select(['vendorId', sql<string>`substr(${sql.ref('issueDate')}, 1, 7)`.as('month')])
    .groupBy(['month', 'vendorId', 'currency'])
    .orderBy('month')
    .execute();
  // An invoice that was withdrawn leaves entries that cancel.
  const spent = sums.filter(({ amount, baseAmount }) => amount !== 0 || baseAmount !== 0);
  const byMonth = (parts: typeof sums) => ({
    total: figureOf(scope, parts),
    months: [...gatherBy(parts, ({ month }) => month)].map(([month, some]) => ({
      month,
      total: figureOf(scope, some),
    })),
  });
  const named = await vendorNamer(scope, spent);
  const vendors = [...gatherBy(spent, ({ vendorId }) => vendorId)].map(([id, parts]) =>
    Object.assign(named(id), byMonth(parts)),
  );
  const currency = scope.company.baseCurrency;
  return { currency, ...periodOf(scope, filter), ...byMonth(spent), vendors: vendors.sort(largestFirst) };
}
