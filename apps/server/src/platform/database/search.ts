import { foldText } from '@payables/domain';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { CompanyScope } from '../scope.ts';
import { engineOf } from './engines.ts';
import { contains } from './listing.ts';

/** The column of each table that has a trigram index. */
const SEARCHED = { invoices: 'searchNumber', purchaseOrders: 'number', auditLog: 'searchText', payments: null };

/** With fewer hits, it is quicker to fetch and sort them all. With more, a page fills soon by walking the list. */
const MANY_HITS = 3000;
const SHORT_TEXT = 6;

interface Search {
  /** Looked for in the table's own text. */
  text?: string;
  /** Each picks further rows, by a column that has an index. */
  or?: Expression<SqlBool>[];
}

/** The ids of the rows that may hold the text, and a query with as many rows that costs less. Null under three letters. */
function throughTrigrams({ db, company }: CompanyScope, table: string, text: string, holdsText: Expression<SqlBool>) {
  const letters = [...foldText(text)];
  if (letters.length < 3) return null;
  if (engineOf(db) === 'postgres') {
    const ids = sql`select id from ${sql.table(table)} where "companyId" = ${company.id} and ${holdsText}`;
    return { ids, tally: ids };
  }
  const every = letters.slice(2).map((_, at) => letters.slice(at, at + 3).join(''));
  // Each trigram costs a pass over its rows, and a long text is told well enough by those that do not overlap.
  const trigrams = every
    .filter((_, at) => every.length <= SHORT_TEXT || at % 3 === 0 || at === every.length - 1)
    .map((trigram) => `"${trigram.replaceAll('"', '""')}"`);
  const tally = sql`select rowid from ${sql.table(`${table}Search`)}(${trigrams.join(' ')})`;
  return { tally, ids: sql`select id from ${sql.table(table)} where rowid in (${tally})` };
}

const unionOf = (queries: RawBuilder<unknown>[]) => sql.join(queries, sql` union all `);

/** The condition that a row is a hit, in the form that is quick for this search. The query that takes it is scoped. */
export async function searching(scope: CompanyScope, table: keyof typeof SEARCHED, { text, or = [] }: Search) {
  const column = SEARCHED[table];
  const holdsText = column && text !== undefined ? [contains(column, text)] : [];
  const isHit = sql<SqlBool>`(${sql.join([...or, ...holdsText], sql` or `)})`;
  const byText = holdsText.map((condition) => throughTrigrams(scope, table, text ?? '', condition));
  // PostgreSQL makes this choice by itself, as long as one index can find every hit.
  if (!byText.every((found) => found !== null) || (or.length === 0 && engineOf(scope.db) === 'postgres')) return isHit;

  const others = or.map(
    (picks) => sql`select id from ${sql.table(table)} where "companyId" = ${scope.company.id} and ${picks}`,
  );
  const tallies = [...others, ...byText.map(({ tally }) => tally)];
  let hits = 0;
  for (const tally of tallies) {
    const { rows } = await sql<{ count: number }>`
      select count(*) as count from (${tally} limit ${sql.lit(MANY_HITS)}) as hits`.execute(scope.db);
    if ((hits += rows[0]?.count ?? 0) >= MANY_HITS) return isHit;
  }
  return sql<SqlBool>`id in (${unionOf([...others, ...byText.map(({ ids }) => ids)])}) and ${isHit}`;
}

/** The condition that `column` is a vendor with this in its name. */
export const vendorNamed = ({ db }: CompanyScope, column: 'vendorId' | 'payeeId', text: string) =>
  sql<SqlBool>`${sql.ref(column)} in ${db.selectFrom('vendors').select('id').where(contains('searchName', text))}`;
