// How whole tables are found and read on each engine, for migrations and backups.
import { type QueryExecutorProvider, sql, SqliteAdapter } from 'kysely';
import type { Engine } from './migrations/script.ts';
import type { Database } from './open.ts';

export type AnyRow = Record<string, string | number | null>;

const BATCH_ROWS = 200;
const SCHEMA_LOCK = 7_412_026;

export const engineOf = (db: QueryExecutorProvider): Engine =>
  db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres';

const TABLES_AND_PARENTS = {
  sqlite: sql<{ name: string; parent: string | null }>`
    select own.name, link."table" as parent from pragma_table_list own left join pragma_foreign_key_list(own.name) link
    where own.type = 'table' and own.name not like 'sqlite_%' order by 1`,
  postgres: sql<{ name: string; parent: string | null }>`
    select own.relname as name, parent.relname as parent from pg_class own
    left join pg_constraint link on link.conrelid = own.oid and link.contype = 'f'
    left join pg_class parent on parent.oid = link.confrelid
    where own.relkind = 'r' and own.relnamespace = current_schema()::regnamespace order by 1`,
};

/** Every table, each after those that it refers to. SQLite's search indexes are left out, as they fill themselves. */
export async function listTables(db: Database) {
  const { rows } = await TABLES_AND_PARENTS[engineOf(db)].execute(db);
  const [seen, ordered] = [new Set<string>(), [] as string[]];
  function place(table: string) {
    if (seen.has(table)) return;
    seen.add(table);
    for (const { name, parent } of rows) if (name === table && parent) place(parent);
    ordered.push(table);
  }
  for (const { name } of rows) place(name);
  return ordered;
}

/** All of a table, a batch at a time. Call it in a transaction. */
export async function* readTable(trx: Database, name: string): AsyncGenerator<AnyRow[]> {
  const table = sql.table(name);
  if (engineOf(trx) === 'postgres') {
    await sql`declare whole_table no scroll cursor for select * from ${table}`.execute(trx);
    for (;;) {
      const { rows } = await sql<AnyRow>`fetch ${sql.lit(BATCH_ROWS)} from whole_table`.execute(trx);
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close whole_table`.execute(trx);
    return;
  }
  for (let after = 0; ;) {
    const { rows } = await sql<AnyRow>`
      select rowid as _place, * from ${table} where rowid > ${after} order by rowid limit ${BATCH_ROWS}`.execute(trx);
    if (rows.length === 0) return;
    after = Number(rows.at(-1)?._place);
    yield rows.map(({ _place, ...row }) => row);
  }
}

/** A transaction that may wait long on a disk or a store, which an ordinary one may not. */
const patiently = <Result>(db: Database, first: string, work: (trx: Database) => Promise<Result>) =>
  db.transaction().execute(async (trx) => {
    if (engineOf(trx) === 'postgres')
      await sql.raw(`${first}; set local idle_in_transaction_session_timeout = 0`).execute(trx);
    return work(trx);
  });

/** `work` sees the database at one instant, and holds up no writer. */
export const inSnapshot = <Result>(db: Database, work: (trx: Database) => Promise<Result>) =>
  patiently(db, 'set transaction isolation level repeatable read', work);

/** Of several servers that start together, one at a time gets in. */
export const withSchemaLock = <Result>(db: Database, work: (trx: Database) => Promise<Result>) =>
  patiently(db, `select pg_advisory_xact_lock(${SCHEMA_LOCK})`, work);
