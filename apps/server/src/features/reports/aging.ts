import {
  addDays,
  type Age,
  AGE_BANDS,
  AGES,
  type Aging,
  type Day,
  groupBy,
  type Money,
  type OpenItemsFilter,
  type PageQuery,
} from '@payables/domain';
import { sql } from 'kysely';
import { readPage } from '#platform/database/listing';
import type { Scope } from '#platform/scope';
import { baseSum, figureOf, largestFirst, presentRows, type Sum, vendorNamer } from './figures.ts';

function ageOn(asOf: Day) {
  const bands = Object.entries(AGE_BANDS).map(
    ([age, days]) => sql`when ${sql.ref('dueDate')} >= ${addDays(asOf, -days)} then ${sql.lit(age)}`,
  );
  return sql<Age>`case when balance < 0 then 'credit' ${sql.join(bands, sql` `)} else 'over90' end`;
}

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
  return age ? rows.where(ageOn(asOf), '=', age) : rows;
}

const summed = (scope: Scope, filter: OpenItemsFilter) =>
  balances(scope, filter)
    .select(({ fn }) => [
      'currency',
      fn.sum<Money>('balance').as('amount'),
      fn.sum<Money>('baseBalance').as('baseAmount'),
    ])
    .groupBy('currency');

export const owedOn = async (scope: Scope, filter: OpenItemsFilter) =>
  figureOf(scope, await summed(scope, filter).execute());

export async function readAging(scope: Scope, asOf = scope.today): Promise<Aging> {
  const sums = await summed(scope, { asOf })
    .select(['vendorId', ageOn(asOf).as('age')])
    .groupBy(['vendorId', 'age'])
    .execute();
  function aged(parts: (Sum & { age: Age })[]) {
    const ages = {} as Aging['ages'];
    for (const band of AGES)
      ages[band] = baseSum(
        scope,
        parts.filter(({ age }) => age === band),
      );
    return { total: figureOf(scope, parts), ages };
  }
  const named = await vendorNamer(scope, sums);
  const vendors = [...groupBy(sums, ({ vendorId }) => vendorId)].map(([id, parts]) =>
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
