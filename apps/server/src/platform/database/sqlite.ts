import Sqlite from 'better-sqlite3';
import { type Dialect, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** The driver gives a row twice as fast as an array, and the objects made here are also quicker to read and copy. */
function withQuickRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values: unknown[]) {
    const row = { ...blank };
    names.forEach((name, place) => (row[name] = values[place]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.raw().all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

/** The write that fills the log waits while it is copied. At the default of 1,000 pages that is one in twenty-five. */
const CHECKPOINT_PAGES = 4000;
const CHANGES_SCHEMA = /^\s*(alter|create|drop)\b/i;

export function sqlite(path: string): Dialect {
  const database = new Sqlite(path);
  for (const setting of [
    'journal_mode=WAL',
    'synchronous=FULL',
    'foreign_keys=ON',
    `wal_autocheckpoint=${CHECKPOINT_PAGES}`,
  ])
    database.pragma(setting);
  // Kysely prepares each query anew, which takes longer than running most of them.
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => withQuickRows(database.prepare(sql)),
  });
  function prepare(sql: string) {
    // A kept `select *` knows the columns that its table had.
    if (CHANGES_SCHEMA.test(sql)) statements.clear();
    // On a full disk SQLite rolls back by itself. A second rollback would fail, and hide the cause.
    return statements.memo(sql === 'rollback' && !database.inTransaction ? 'select 1' : sql);
  }
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
}
