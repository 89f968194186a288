import { sql } from 'kysely';
import { type AnyRow, listTables } from '../database/engines.ts';
import { migrate, pendingMigrations } from '../database/migrate.ts';
import type { Database } from '../database/open.ts';
import type { FileStore } from '../files.ts';
import { findKey, sha256, storeKey } from '../secrets.ts';
import type { Settings } from '../settings.ts';
import type { Part } from './archive.ts';
import { manifestSchema, newTally, PARTS } from './contents.ts';

const TABLE_PART = /^tables\/(\w+)\/\d+\.json$/;
const FILE_PART = /^files\/([\w-]+)\/([0-9a-f]{64})$/;

const damaged = (detail: string) => new Error(`This is not a whole Payables backup: ${detail}.`);

async function expectPart(parts: AsyncGenerator<Part>, path: string) {
  const next = await parts.next();
  if (next.done || next.value.path !== path) throw damaged(`it has no ${path}`);
  return next.value.bytes;
}

async function insertRows(trx: Database, table: string, rows: AnyRow[]) {
  const columns = Object.keys(rows[0] ?? {});
  const values = rows.map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);
  await sql`insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    values ${sql.join(values)}`.execute(trx);
}

/**
 * Fills an empty database: makes the tables as they were when the parts were taken, loads them, and upgrades them.
 * Call it under the schema lock, so that a failure leaves the database empty.
 */
export async function loadParts(trx: Database, settings: Settings, files: FileStore, parts: AsyncGenerator<Part>) {
  if ((await listTables(trx)).length > 0) {
    const place = settings.databaseUrl ? 'The database at DATABASE_URL' : `DATA_DIR (${settings.dataDir})`;
    throw new Error(`${place} already holds data. Use an empty one. Nothing was changed.`);
  }
  const manifest = manifestSchema.safeParse(JSON.parse(String(await expectPart(parts, PARTS.manifest)))).data;
  if (!manifest) throw damaged('its manifest is damaged, or from a newer release');
  const later = pendingMigrations(manifest.migrations);
  const [key, keyInPlace] = [await expectPart(parts, PARTS.key), await findKey(settings)];
  if (keyInPlace && !keyInPlace.equals(key))
    throw new Error('SECRET_KEY, or the secret.key in DATA_DIR, belongs to another installation. Remove it first.');

  await migrate(trx, manifest.migrations);
  const tally = newTally();
  let isWhole = false;
  for await (const { path, bytes } of parts) {
    const [, table] = TABLE_PART.exec(path) ?? [];
    const [, companyId, hash] = FILE_PART.exec(path) ?? [];
    isWhole = path === PARTS.end;
    if (table) {
      const rows = JSON.parse(String(bytes)) as AnyRow[];
      await insertRows(trx, table, rows);
      tally.rows += rows.length;
    } else if (companyId && hash === sha256(bytes)) {
      await files.put(companyId, hash, bytes);
      tally.files++;
    } else if (!isWhole) throw damaged(`${path} is damaged`);
  }
  if (!isWhole) throw damaged('it stops early');
  await migrate(trx, later, key);
  if (!keyInPlace) await storeKey(settings, key);
  return { ...tally, takenAt: manifest.takenAt };
}
