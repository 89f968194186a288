import { sql } from 'kysely';
import { newTally, partsOf } from '#platform/backup/contents';
import { loadParts } from '#platform/backup/load';
import { withSchemaLock } from '#platform/database/engines';
import type { Database } from '#platform/database/open';
import { openFileStore } from '#platform/files';
import { requireInstallation } from '#platform/installation';
import type { Settings } from '#platform/settings';
import { describeTally, refuseIfLost } from './backup.ts';
import { type Command, currentSettings, withDatabase, withExistingDatabase } from './command.ts';

/** SQLite grants this only where no other process has the file open, and holds it until the connection closes. */
async function shutOthersOut(sqlite: Database) {
  await sql`pragma locking_mode = exclusive`.execute(sqlite);
  await sql`begin exclusive`.execute(sqlite).catch(() => {
    throw new Error('A server is using this data. Stop it first, so that nothing it writes is left behind.');
  });
  await sql`commit`.execute(sqlite);
}

export async function moveInstallation(target: Settings) {
  if (!target.databaseUrl) throw new Error('Setting DATABASE_URL: must name the empty database to move to.');
  const source = { ...target, databaseUrl: undefined, s3: undefined };
  const tally = newTally();
  await withExistingDatabase(source, async (sqlite) => {
    const { key } = await requireInstallation(sqlite, source);
    await shutOthersOut(sqlite);
    const parts = partsOf(sqlite, key, target.s3 ? await openFileStore(source) : null, tally);
    const files = await openFileStore(target);
    await withDatabase(target, (db) => withSchemaLock(db, (trx) => loadParts(trx, target, files, parts)));
    // Were both copies served, each would send the same payments.
    await sqlite.updateTable('installation').set({ mode: 'moved' }).execute();
  });
  return tally;
}

export const moveToPostgres: Command = {
  takes: [],
  summary: 'Move SQLite data to DATABASE_URL, and uploads to S3_URL if set',
  async run() {
    const tally = await moveInstallation(currentSettings());
    console.log(`Moved ${describeTally(tally)}. From now on, start the server with these same settings.`);
    refuseIfLost(tally);
  },
};
