// Connects to SQLite or PostgreSQL. What else differs between them is in engines.ts.
import { join } from 'node:path';
import { type Dialect, Kysely, PostgresDialect, sql } from 'kysely';
import type { Settings } from '../settings.ts';
import { sqlite } from './sqlite.ts';
import type { AllTables } from './tables/index.ts';

export type Database = Kysely<AllTables>;

/** A server that freezes or is cut off inside a write gives up its company's lock after this long. */
const ABANDONED_AFTER_MS = 60_000;

export const sqliteFile = (dataDir: string) => join(dataDir, 'payables.db');

/** Changes nothing in the database: `migrate` makes and upgrades its tables. */
export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  try {
    const db = new Kysely<AllTables>({
      dialect: databaseUrl ? await postgres(databaseUrl) : sqlite(sqliteFile(dataDir)),
    });
    await sql`select 1`.execute(db);
    return db;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`Setting ${setting}: the database could not be opened: ${message || code}`, { cause: error });
  }
}

async function postgres(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
  });
  // The pool replaces a dropped connection, and a query in hand fails; unheard, either event would end the process.
  pool.on('error', (error) => console.error(`Database connection lost: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
