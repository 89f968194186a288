// What a backup holds, in order: the manifest, the key, rows, uploads, and a mark that nothing is missing.
// Rows are JSON, so a backup of either engine can be restored into the other.
import * as z from 'zod';
import { listTables, readTable } from '../database/engines.ts';
import { appliedMigrations, isLedger } from '../database/migrate.ts';
import type { Database } from '../database/open.ts';
import type { FileStore } from '../files.ts';
import { sha256 } from '../secrets.ts';
import type { Part } from './archive.ts';

export const PARTS = { manifest: 'payables-backup.json', key: 'secret.key', end: 'end' };

export const manifestSchema = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
});

export interface Tally {
  rows: number;
  files: number;
  /** Uploads that the database names, and the store lacks or has with other bytes. */
  lost: string[];
}

export const newTally = (): Tally => ({ rows: 0, files: 0, lost: [] });

const jsonPart = (path: string, value: unknown) => ({ path, bytes: Buffer.from(JSON.stringify(value)) });

function absentIfMissing(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOENT') throw error;
}

/**
 * The installation as `snapshot` sees it; with no `files`, without its uploads. An upload is stored before its row
 * and never changed, so those that the snapshot names can be read while the server goes on.
 */
export async function* partsOf(
  snapshot: Database,
  key: Buffer,
  files: FileStore | null,
  tally: Tally,
): AsyncGenerator<Part> {
  const takenAt = new Date().toISOString();
  yield jsonPart(PARTS.manifest, { format: 1, takenAt, migrations: await appliedMigrations(snapshot) });
  yield { path: PARTS.key, bytes: key };
  const uploads = new Set<string>();
  for (const table of (await listTables(snapshot)).filter((name) => !isLedger(name))) {
    for await (const rows of readTable(snapshot, table)) {
      yield jsonPart(`tables/${table}/${tally.rows}.json`, rows);
      tally.rows += rows.length;
      if (files && table === 'media') for (const row of rows) uploads.add(`${row.companyId}/${row.sha256}`);
    }
  }
  for (const upload of uploads) {
    const [companyId = '', hash = ''] = upload.split('/');
    const bytes = await files?.get(companyId, hash).catch(absentIfMissing);
    if (bytes && sha256(bytes) === hash) {
      yield { path: `files/${upload}`, bytes };
      tally.files++;
    } else tally.lost.push(upload);
  }
  yield { path: PARTS.end, bytes: Buffer.from('whole\n') };
}
