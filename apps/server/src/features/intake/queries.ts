import { type PageQuery, type Review, type ReviewPage, toAmount } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';

const toReview = ({ db }: Scope) => db.selectFrom('arrivals').where('toReview', '=', 1);

export const countToReview = (scope: Scope) =>
  toReview(scope)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow()
    .then(({ count }) => count);

export async function listToReview(scope: Scope, query: PageQuery): Promise<ReviewPage> {
  const rows = toReview(scope)
    .innerJoin('invoices', 'invoices.id', 'arrivals.id')
    .leftJoin('vendors', 'vendors.id', 'invoices.vendorId')
    .select(['arrivals.id', 'source', 'sender', 'fileName', 'state', 'failure', 'printedName', 'vendors.name'])
    .select(['invoices.createdAt as arrivedAt', 'imageId', 'number', 'total', 'invoices.currency']);
  const { items, nextCursor } = await readPage(rows, query, ['arrivals.id'], 'asc');
  const counts = await toReview(scope)
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('state', 'in', ['waiting', 'reading']).as('beingRead'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    nextCursor,
    items: items.map(({ name, printedName, total, ...item }) => ({
      ...item,
      toReview: true,
      vendorName: name ?? printedName,
      total: toAmount(total, item.currency),
    })),
  };
}

export async function readReview(scope: Scope, id: string): Promise<Review> {
  const { document } = await scope.db
    .selectFrom('arrivals')
    .select('document')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('draft'));
  const first = (side: '>' | '<') =>
    toReview(scope).select('id').where('id', side, id).orderBy('id').limit(1).executeTakeFirst();
  // After the newest, the walk comes round to those that were passed over.
  const next = (await first('>')) ?? (await first('<'));
  return { document: document && fromJson(document), nextId: next?.id ?? null };
}
