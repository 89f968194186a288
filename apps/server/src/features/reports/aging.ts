import {
  addDays,
  type Age,
  AGE_BANDS,
  AGES,
  type Aging,
  type Day,
  gatherBy,
  type MinorUnits,
  type OpenItemsFilter,
  type PageQuery,
  sumMoney,
  toAmount,
} from '@payables/domain';
import { type Expression, sql, type SqlBool } from 'kysely';
import { STILL_STANDING } from '#features/ledger';
import { readPage } from '#platform/database/listing';
import type { Scope } from '#platform/scope';
import { figureOf, largestFirst, presentRows, vendorNamer } from './figures.ts';

function isOfAge(age: Age, asOf: Day) {
  if (age === 'credit') return sql<SqlBool>`balance < 0`;
  const firstDays = Object.values(AGE_BANDS).map((days) => addDays(asOf, -days));
  const band = AGES.indexOf(age);
  const [from, before] = [firstDays[band], firstDays[band - 1]];
  const terms = [from && sql`"dueDate" >= ${from}`, before && sql`"dueDate" < ${before}`, sql`balance >= 0`];
  return sql<SqlBool>`${sql.join(terms.filter(Boolean), sql` and `)}`;
}

const ageOn = (asOf: Day) =>
  sql<Age>`case ${sql.join(
    AGES.map((age) => sql`when ${isOfAge(age, asOf)} then ${sql.lit(age)}`),
    sql` `,
  )} end`;

/** The last entry of each document that had a balance at the end of that day. */
function balances(scope: Scope, { asOf = scope.today, vendorId, age }: OpenItemsFilter) {
  let rows = scope.db
    .selectFrom('ledger')
    .where('standsUntil', '>', asOf)
    // The concatenations keep SQLite off the indexes by day and by vendor, which hold all history.
    .where(sql`day || ''`, '<=', asOf)
    // Implied by the two above, and spelt out for the partial index.
    .whereRef('standsUntil', '>', 'day');
  if (vendorId) rows = rows.where(sql`"vendorId" || ''`, '=', vendorId);
  return age ? rows.where(isOfAge(age, asOf)) : rows;
}

const summed = (scope: Scope, filter: OpenItemsFilter) =>
  balances(scope, filter)
    .select(({ fn }) => [
      'currency',
      fn.sum<MinorUnits>('balance').as('amount'),
      fn.sum<MinorUnits>('baseBalance').as('baseAmount'),
    ])
    .groupBy('currency');

export const owedOn = async (scope: Scope, filter: OpenItemsFilter) =>
  figureOf(scope, await summed(scope, filter).execute());

/** Each vendor's balances in each currency, in all and by age. */
function byVendor(scope: Scope, asOf: Day) {
  const sumWhere = (condition: Expression<SqlBool>) =>
    sql<MinorUnits>`coalesce(sum("baseBalance") filter (where ${condition}), 0)`;
  const sums = balances(scope, { asOf })
    .select(({ fn }) => [
      'vendorId',
      'currency',
      fn.sum<MinorUnits>('balance').as('amount'),
      fn.sum<MinorUnits>('baseBalance').as('baseAmount'),
    ])
    .select(AGES.map((age) => sumWhere(isOfAge(age, asOf)).as(age)))
    .groupBy(['vendorId', 'currency']);
  // What is still owed lies in the index by vendor, and needs no sorting once it is asked for apart.
  return sums
    .where('standsUntil', '=', STILL_STANDING)
    .unionAll(sums.where('standsUntil', '<', STILL_STANDING))
    .execute();
}

export async function readAging(scope: Scope, asOf = scope.today): Promise<Aging> {
  const sums = await byVendor(scope, asOf);
  function aged(parts: typeof sums) {
    const ages = {} as Aging['ages'];
    for (const age of AGES) ages[age] = toAmount(sumMoney(parts.map((part) => part[age])), scope.company.baseCurrency);
    return { total: figureOf(scope, parts), ages };
  }
  const named = await vendorNamer(scope, sums);
  const vendors = [...gatherBy(sums, ({ vendorId }) => vendorId)].map(([id, parts]) =>
    Object.assign(named(id), aged(parts)),
  );
  return { currency: scope.company.baseCurrency, asOf, ...aged(sums), vendors: vendors.sort(largestFirst) };
}

/** Longest overdue first. */
export async function pageOfOpenItems(scope: Scope, query: OpenItemsFilter & PageQuery) {
  // The page is found in the index alone, and only its own rows are read.
  const keys = balances(scope, query).select(['id', 'invoiceId', 'dueDate']);
  const { items, nextCursor } = await readPage(keys, query, ['dueDate', 'invoiceId'], 'asc');
  const rows = await scope.db
    .selectFrom('ledger')
    .select(['invoiceId', 'vendorId', 'number', 'issueDate', 'dueDate', 'currency'])
    .select(['balance as amount', 'baseBalance as baseAmount', ageOn(query.asOf ?? scope.today).as('age')])
    .where('id', 'in', ['', ...items.map(({ id }) => id)])
    .orderBy('dueDate')
    .orderBy('invoiceId')
    .execute();
  return { nextCursor, items: await presentRows(scope, rows) };
}
