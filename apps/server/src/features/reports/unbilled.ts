import type { Day, MinorUnits, PageQuery } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { Scope } from '#platform/scope';
import { figureOf, presentRows } from './figures.ts';

const accruals = ({ db, today }: Scope, asOf: Day = today) =>
  db.selectFrom('accruals').where('standsUntil', '>', asOf).where('day', '<=', asOf);

export async function unbilledOn(scope: Scope, asOf?: Day) {
  const sums = accruals(scope, asOf)
    .select(({ fn }) => [
      'currency',
      fn.sum<MinorUnits>('amount').as('amount'),
      fn.sum<MinorUnits>('baseAmount').as('baseAmount'),
    ])
    .groupBy('currency');
  return figureOf(scope, await sums.execute());
}

/** Longest waiting first. */
export async function pageOfUnbilled(scope: Scope, query: { asOf?: Day } & PageQuery) {
  const page = await readPage(accruals(scope, query.asOf).selectAll(), query, ['day', 'poId'], 'asc');
  const rows = page.items.map((row) => ({ ...row, lines: fromJson(row.lines) }));
  return { ...page, items: await presentRows(scope, rows) };
}
