// The one module that knows how SQLite and PostgreSQL differ.
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Settings } from '../settings.ts';
import { migrationsFor } from './migrations/index.ts';
import type { AllTables } from './tables/index.ts';

export type Database = Kysely<AllTables>;

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  const db = new Kysely<AllTables>({
    dialect: databaseUrl ? await postgres(databaseUrl) : sqlite(join(dataDir, 'payables.db')),
  });
  const migrations = migrationsFor(databaseUrl ? 'postgres' : 'sqlite');
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw new Error(`The database could not be opened: ${error instanceof Error ? error.message : error}`, {
      cause: error,
    });
  }
  return db;
}

function sqlite(path: string): Dialect {
  const database = new Sqlite(path);
  for (const setting of ['journal_mode=WAL', 'synchronous=FULL', 'foreign_keys=ON']) database.pragma(setting);
  // Kysely prepares each query anew, which takes longer than running most of them.
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 500, memoMethod: (sql) => database.prepare(sql) });
  // On a full disk SQLite rolls back by itself. A second rollback would fail, and hide the cause.
  const prepare = (sql: string) => statements.memo(sql === 'rollback' && !database.inTransaction ? 'select 1' : sql);
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
}

async function postgres(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // The pool replaces a dropped idle connection; unheard, the event would end the process.
  pool.on('error', (error) => console.error(`Database connection lost: ${error.message}`));
  // One that drops while in use fails its queries, which report it, and raises the event as well.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}
