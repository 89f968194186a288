// Makes the database and its key ready to be served.
import { join } from 'node:path';
import { writeArchive } from './backup/archive.ts';
import { newTally, partsOf } from './backup/contents.ts';
import { engineOf, inSnapshot, withSchemaLock } from './database/engines.ts';
import { appliedMigrations, migrate, pendingMigrations } from './database/migrate.ts';
import { AUDIT_CHAIN, keyCheck } from './database/migrations/014-audit-chain.ts';
import { type Database, openDatabase } from './database/open.ts';
import { tellPlanner } from './database/planner.ts';
import { findKey, newKey, secretsFrom, storeKey } from './secrets.ts';
import type { Settings } from './settings.ts';

const keyCheckOf = (key: Buffer, pending: string[] = []) =>
  keyCheck(secretsFrom(key).sign, !pending.includes(AUDIT_CHAIN));

/** The mode of the data and the key that sealed it, or nothing for a new database. Throws if they cannot be served. */
export async function findInstallation(db: Database, settings: Settings) {
  const applied = await appliedMigrations(db);
  const pending = pendingMigrations(applied);
  const stored = applied.length > 0 && (await db.selectFrom('installation').selectAll().executeTakeFirst());
  if (!stored) return { pending, found: null };
  if (stored.mode === 'moved') throw new Error('This data was moved to PostgreSQL. Set DATABASE_URL.');
  const key = await findKey(settings);
  if (!key || keyCheckOf(key, pending) !== stored.keyCheck) {
    const source = settings.secretKey ? 'SECRET_KEY' : `The secret.key in ${settings.dataDir}`;
    throw new Error(
      `${source} ${key ? 'does not belong to this database' : 'is missing'}. Put the original in DATA_DIR or SECRET_KEY.`,
    );
  }
  return { pending, found: { mode: stored.mode, key } };
}

export async function requireInstallation(db: Database, settings: Settings) {
  const { found, pending } = await findInstallation(db, settings);
  if (!found) throw new Error('There is no installation here. Set DATA_DIR and DATABASE_URL as the server has them.');
  return { ...found, pending };
}

/** Uploads are left out, since no migration touches them. */
async function backUpBefore(migration: string, settings: Settings, key: Buffer) {
  const file = join(settings.dataDir, 'backups', `before-${migration}.tar.gz`);
  // A connection of its own, as the snapshot cannot be taken inside the upgrade's transaction.
  const db = await openDatabase(settings);
  await inSnapshot(db, (snapshot) => writeArchive(file, partsOf(snapshot, key, null, newTally()))).finally(() =>
    db.destroy(),
  );
  console.log(`Upgrading the database. It was first backed up to ${file}`);
}

/** Makes or upgrades the tables, and gives the key. Keeps demo and real data apart. */
export const prepareInstallation = (db: Database, settings: Settings) =>
  withSchemaLock(db, async (trx) => {
    const mode = settings.isDemo ? 'demo' : 'real';
    const { pending, found } = await findInstallation(trx, settings);
    if (found && found.mode !== mode)
      throw new Error(`This is ${found.mode} data. Set DATA_DIR to another folder for ${mode} data.`);
    if (found && pending[0]) await backUpBefore(pending[0], settings, found.key);
    await migrate(trx, pending, found?.key);
    if (engineOf(trx) === 'sqlite') await tellPlanner(trx);
    if (found) return found.key;
    const key = (await findKey(settings)) ?? (await storeKey(settings, newKey()));
    await trx
      .insertInto('installation')
      .values({ id: 1, mode, keyCheck: keyCheckOf(key) })
      .execute();
    return key;
  });
