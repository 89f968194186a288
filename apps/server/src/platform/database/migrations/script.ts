import { type Migration, type QueryExecutorProvider, sql } from 'kysely';

export type Engine = 'sqlite' | 'postgres';

/**
 * Runs statements written once for both engines. Names in camelCase are quoted, and on PostgreSQL text gets byte
 * order, so that rows sort as they do on SQLite.
 */
export function script(engine: Engine, statements: string[]): Migration {
  async function run(db: QueryExecutorProvider) {
    for (const statement of statements) {
      const quoted = statement.replace(/\b[a-z]+[A-Z]\w*/g, '"$&"');
      await sql.raw(engine === 'postgres' ? quoted.replace(/\btext\b/g, 'text collate "C"') : quoted).execute(db);
    }
  }
  // Kysely opens a transaction round a migration on PostgreSQL only.
  return { up: (db) => (db.isTransaction ? run(db) : db.transaction().execute(run)) };
}

// Released migrations are made of these two, so what they write must never change.
export const owned = (table: string, columns: string) =>
  `create table ${table} (companyId text not null references companies (id), id text not null, ${columns}, primary key (companyId, id))`;

export const refers = (column: string, table: string) =>
  `foreign key (companyId, ${column}) references ${table} (companyId, id)`;
