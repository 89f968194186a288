import { existsSync } from 'node:fs';
import { type Database, openDatabase, sqliteFile } from '#platform/database/open';
import { requireInstallation } from '#platform/installation';
import { openServices, type Services } from '#platform/services';
import { readSettings, type Settings } from '#platform/settings';

/** One task of the `payables` command. Throwing prints the error's message and exits with 1. */
export interface Command {
  /** The names of its arguments, all of them required. */
  takes: string[];
  summary: string;
  run(...args: string[]): Promise<void>;
}

export const currentSettings = () => readSettings('real', process.env);

export async function withDatabase<Result>(settings: Settings, work: (db: Database) => Promise<Result>) {
  const db = await openDatabase(settings);
  return work(db).finally(() => db.destroy());
}

/** Opening SQLite would make an empty database, where a mistyped DATA_DIR should be told. */
export function withExistingDatabase<Result>(settings: Settings, work: (db: Database) => Promise<Result>) {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir)))
    throw new Error(
      `There is no installation in ${settings.dataDir}. Set DATA_DIR and DATABASE_URL as the server has them.`,
    );
  return withDatabase(settings, work);
}

/** Opens the installation that the settings point to for one piece of work. A server may be running on it. */
export async function withInstallation<Result>(
  work: (services: Services) => Promise<Result>,
  settings = currentSettings(),
) {
  const { mode, pending } = await withExistingDatabase(settings, (db) => requireInstallation(db, settings));
  // Upgrading here could change the tables under a running server of the older release.
  if (pending.length > 0) throw new Error('This data is from an older release. Start the server once, to upgrade it.');
  const services = await openServices({ ...settings, isDemo: mode === 'demo' });
  return work(services).finally(() => services.close());
}
