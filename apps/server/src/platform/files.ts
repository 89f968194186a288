import { access, constants, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { openBucket } from './bucket.ts';
import { newId } from './ids.ts';
import type { Settings } from './settings.ts';

async function syncFolder(path: string) {
  // Windows cannot open a folder to sync it.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Once this resolves, the whole file survives a power cut. Until then it is absent. */
export async function writeDurably(path: string, bytes: Uint8Array | AsyncIterable<Uint8Array>) {
  const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const partial = `${path}.${newId()}.partial`;
  const file = await open(partial, 'wx', 0o600);
  try {
    await writeFile(file, bytes);
    await file.sync();
  } catch (error) {
    // Left in place, it would keep a full disk full.
    await rm(partial, { force: true });
    throw error;
  } finally {
    await file.close();
  }
  await rename(partial, path);
  await syncFolder(dirname(path));
  if (created) await syncFolder(dirname(created));
}

export async function requireDataDir({ dataDir }: Settings) {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new Error(`Setting DATA_DIR: must be a folder that can be written to: ${(error as Error).message}`);
  }
}

export interface FileStore {
  put(companyId: string, sha256: string, bytes: Uint8Array): Promise<void>;
  get(companyId: string, sha256: string): Promise<Buffer>;
}

/** Uploads, stored once for each company under the hash of their bytes. */
export async function openFileStore({ dataDir, s3 }: Settings): Promise<FileStore> {
  if (s3) return openBucket(s3);
  const pathOf = (companyId: string, sha256: string) => join(dataDir, 'files', companyId, sha256);
  return {
    put: (companyId, sha256, bytes) => writeDurably(pathOf(companyId, sha256), bytes),
    get: (companyId, sha256) => readFile(pathOf(companyId, sha256)),
  };
}
