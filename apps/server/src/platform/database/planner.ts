// Left alone, SQLite takes a company to have ten rows, and walks all of them rather than use a better index. Measured
// statistics would make plans change as data grows, so it is given fixed ones, as in sqlite.org/lang_analyze.html.
import { sql } from 'kysely';
import type { Database } from './open.ts';

const TABLE_ROWS = 20_000_000;
const PARTIAL_INDEX_ROWS = 200_000;

/** By how much naming a column's value narrows a search. Queries name the rare statuses, and an empty `providerRef`. */
const NARROWING: Record<string, number> = {
  companyId: 20,
  providerRef: 4,
  sourceAccountId: 4,
  currency: 4,
  status: 200,
};
const USUAL_NARROWING = 10_000;

/** Call it once the indexes are as they will stay. */
export async function tellPlanner(db: Database) {
  const { rows: indexes } = await sql<{ owner: string; name: string; partial: number; columns: string }>`
    select own.name as owner, found.name, partial, (select group_concat(name) from pragma_index_info(found.name)) as columns
    from pragma_table_list own, pragma_index_list(own.name) found where own.type = 'table'`.execute(db);
  const statistics = indexes.map(({ owner, name, partial, columns }) => {
    let rows = partial ? PARTIAL_INDEX_ROWS : TABLE_ROWS;
    const counts = [
      rows,
      ...columns.split(',').map((column) => (rows = Math.ceil(rows / (NARROWING[column] ?? USUAL_NARROWING)))),
    ];
    return sql`(${owner}, ${name}, ${counts.join(' ')})`;
  });
  // The first makes the table of statistics, and the second reads it.
  const reload = () => sql`analyze sqlite_schema`.execute(db);
  await reload();
  await sql`delete from sqlite_stat1`.execute(db);
  await sql`insert into sqlite_stat1 values ${sql.join(statistics)}`.execute(db);
  await reload();
}
