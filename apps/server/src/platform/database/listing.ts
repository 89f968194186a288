import { foldText, type ListPage, type PageQuery } from '@payables/domain';
import {
  AndNode,
  type Expression,
  type KyselyPlugin,
  ParensNode,
  type SelectQueryBuilder,
  SelectQueryNode,
  sql,
  type SqlBool,
  WhereNode,
} from 'kysely';
import { broken } from '../errors.ts';

type SortKey = string | number;

/** A search of a column that was stored through `foldText`. */
export const contains = (column: string, search: string) =>
  sql<SqlBool>`${sql.ref(column)} like ${`%${foldText(search).replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Of two bounds on a column SQLite seeks to the first, so a cursor must come before a filter such as `from`. */
const firstWhere = (condition: Expression<SqlBool>): KyselyPlugin => ({
  transformQuery({ node }) {
    if (!SelectQueryNode.is(node)) return node;
    const first = condition.toOperationNode();
    return {
      ...node,
      where: WhereNode.create(node.where ? AndNode.create(first, ParensNode.create(node.where.where)) : first),
    };
  },
  transformResult: async ({ result }) => result,
});

/**
 * One page of `query`, ordered by `columns`, which end in a unique one and are all selected and never null. The
 * cursor is the last row's place in that order, so a deep page costs no more than the first.
 */
export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { limit, cursor }: PageQuery,
  columns: string[],
  direction: 'asc' | 'desc',
): Promise<ListPage<Row>> {
  const refs = columns.map((column) => sql.ref(column));
  let page = refs.reduce((ordered, ref) => ordered.orderBy(ref, direction), query).limit(limit + 1);
  if (cursor) {
    const place = sql.join(decodeCursor(cursor, columns.length));
    page = page.withPlugin(
      firstWhere(sql<SqlBool>`(${sql.join(refs)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${place})`),
    );
  }
  const rows = (await page.execute()) as Row[];
  const last = rows.length > limit ? (rows[limit - 1] as Record<string, SortKey>) : null;
  const place = last && columns.map((column) => last[column.slice(column.indexOf('.') + 1)]);
  return { items: rows.slice(0, limit), nextCursor: place && encodeCursor(place) };
}

export const encodeCursor = (place: unknown[]) => Buffer.from(JSON.stringify(place)).toString('base64url');

export function decodeCursor(cursor: string, length: number) {
  const isKey = (key: unknown) => typeof key === 'number' || (typeof key === 'string' && !key.includes('\0'));
  try {
    const place: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (Array.isArray(place) && place.length === length && place.every(isKey)) return place as SortKey[];
  } catch {
    // Refused below, like any other cursor that is not ours.
  }
  throw broken('invalid', 'Use the nextCursor of the previous page.', 'cursor');
}
