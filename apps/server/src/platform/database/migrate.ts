import { sql } from 'kysely';
import { secretsFrom } from '../secrets.ts';
import { engineOf, listTables } from './engines.ts';
import { migrationsFor } from './migrations/index.ts';
import type { Database } from './open.ts';

/** Kysely's own record of migrations. Its migrator is not used, as it cannot join a transaction. */
const LEDGER = 'kysely_migration';

export const isLedger = (table: string) => table.startsWith(LEDGER);

export async function appliedMigrations(db: Database) {
  if (!(await listTables(db)).includes(LEDGER)) return [];
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(LEDGER)} order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** The migrations that data with these applied still needs. Throws if a later release wrote it. */
export function pendingMigrations(applied: string[]) {
  const known = Object.keys(migrationsFor('sqlite')).sort();
  const unknown = applied.filter((name) => !known.includes(name));
  if (unknown.length > 0) {
    throw new Error(
      `This data was written by a newer release of Payables (it has ${unknown.join(', ')}). ` +
        'Install that release again, or restore a backup from before the upgrade. Nothing was changed.',
    );
  }
  return known.filter((name) => !applied.includes(name));
}

/** Call it under the schema lock, so that all of them take effect or none does. Tables that hold data need their key. */
export async function migrate(trx: Database, names: string[], key?: Buffer) {
  const [migrations, ledger] = [migrationsFor(engineOf(trx), key && secretsFrom(key).sign), sql.table(LEDGER)];
  await sql`create table if not exists ${ledger}
    (name varchar(255) not null primary key, timestamp varchar(255) not null)`.execute(trx);
  for (const name of names) {
    await migrations[name]?.up(trx);
    await sql`insert into ${ledger} values (${name}, ${new Date().toISOString()})`.execute(trx);
  }
}
