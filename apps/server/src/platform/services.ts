import { createReader } from '@payables/reader';
import { openDatabase } from './database/open.ts';
import { openFileStore, requireDataDir } from './files.ts';
import { prepareInstallation } from './installation.ts';
import { secretsFrom } from './secrets.ts';
import type { Settings } from './settings.ts';

export type Services = Awaited<ReturnType<typeof openServices>>;

/** Everything that lives as long as the server does. */
export async function openServices(settings: Settings, clock = () => new Date()) {
  await requireDataDir(settings);
  const files = await openFileStore(settings);
  const db = await openDatabase(settings);
  const key = await prepareInstallation(db, settings).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  const reader = createReader();
  return {
    settings,
    clock,
    /** Every company's rows. For sign-in and sweeps; features get a `Scope` instead. */
    db,
    secrets: secretsFrom(key),
    files,
    reader,
    async close() {
      await reader.close();
      await db.destroy();
    },
  };
}
