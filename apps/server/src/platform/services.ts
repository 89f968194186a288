import { mkdir } from 'node:fs/promises';
import { createReader } from '@payables/reader';
import { type Database, openDatabase } from './database/open.ts';
import { openFileStore } from './files.ts';
import { openSecrets } from './secrets.ts';
import type { Settings } from './settings.ts';

export type Services = Awaited<ReturnType<typeof openServices>>;

/** Everything that lives as long as the server does. */
export async function openServices(settings: Settings, clock = () => new Date()) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(settings);
  const secrets = await openSecrets(settings.dataDir);
  await checkInstallation(db, settings, secrets.sign('installation')).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  const reader = createReader();
  return {
    settings,
    clock,
    /** Every company's rows. For sign-in and sweeps; features get a `Scope` instead. */
    db,
    secrets,
    files: openFileStore(settings.dataDir),
    reader,
    async close() {
      await reader.close();
      await db.destroy();
    },
  };
}

/** Keeps demo and real data apart, and a database with the key that sealed it. */
async function checkInstallation(db: Database, { isDemo, dataDir }: Settings, keyCheck: string) {
  const mode = isDemo ? 'demo' : 'real';
  await db
    .insertInto('installation')
    .values({ id: 1, mode, keyCheck })
    .onConflict((row) => row.doNothing())
    .execute();
  const stored = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (stored.mode !== mode)
    throw new Error(`This is ${stored.mode} data. Set DATA_DIR to another folder for ${mode} data.`);
  if (stored.keyCheck !== keyCheck)
    throw new Error(`The secret.key in ${dataDir} does not belong to this database. Restore the original.`);
}
