import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { announcePause, pauseSending } from '#features/restore-review';
import { readArchive, writeArchive } from '#platform/backup/archive';
import { newTally, partsOf, type Tally } from '#platform/backup/contents';
import { loadParts } from '#platform/backup/load';
import { inSnapshot, withSchemaLock } from '#platform/database/engines';
import { openFileStore, requireDataDir } from '#platform/files';
import { requireInstallation } from '#platform/installation';
import type { Settings } from '#platform/settings';
import { writeUnattended } from '#platform/write';
import { type Command, currentSettings, withDatabase, withExistingDatabase, withInstallation } from './command.ts';

export const describeTally = ({ rows, files }: Tally) =>
  `${rows} rows and ${files} ${files === 1 ? 'upload' : 'uploads'}`;

export function refuseIfLost({ lost }: Tally) {
  if (lost.length > 0) throw new Error(`These uploads are missing or damaged, and were left out:\n${lost.join('\n')}`);
}

export async function takeBackup(settings: Settings, file: string) {
  if (existsSync(file)) throw new Error(`${file} exists already. Give the backup a new name.`);
  const tally = newTally();
  await withExistingDatabase(settings, async (db) => {
    const { key } = await requireInstallation(db, settings);
    const files = await openFileStore(settings);
    await inSnapshot(db, (snapshot) => writeArchive(file, partsOf(snapshot, key, files, tally)));
  });
  return tally;
}

export async function restoreBackup(settings: Settings, file: string) {
  await requireDataDir(settings);
  const files = await openFileStore(settings);
  const restored = await withDatabase(settings, (db) =>
    withSchemaLock(db, async (trx) => {
      const loaded = await loadParts(trx, settings, files, readArchive(file));
      await pauseSending(trx, loaded.takenAt);
      return loaded;
    }),
  );
  await withInstallation(async (services) => {
    for (const { id } of await services.db.selectFrom('companies').select('id').execute())
      await writeUnattended(services, id, announcePause);
  }, settings);
  return restored;
}

export const backup: Command = {
  takes: ['FILE'],
  summary: 'Write the database, uploads and key to one file, also while serving',
  async run(file) {
    const tally = await takeBackup(currentSettings(), resolve(file));
    console.log(`Backed up ${describeTally(tally)} to ${file}. It holds the key, so keep it secret.`);
    refuseIfLost(tally);
  },
};

export const restore: Command = {
  takes: ['FILE'],
  summary: 'Fill an empty installation from a backup, with sending paused',
  async run(file) {
    const restored = await restoreBackup(currentSettings(), resolve(file));
    console.log(`Restored ${describeTally(restored)}, as of ${restored.takenAt}.`);
    console.log("Each company's sending is paused until a payer has reviewed its payments in the app.");
  },
};
