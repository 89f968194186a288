import { mkdir, open, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { newId } from './ids.ts';

async function syncFolder(path: string) {
  // Windows cannot open a folder to sync it.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Once this resolves, the whole file survives a power cut. Until then it is absent. */
export async function writeDurably(path: string, bytes: Uint8Array) {
  const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const partial = `${path}.${newId()}.partial`;
  const file = await open(partial, 'wx', 0o600);
  try {
    await file.writeFile(bytes);
    await file.sync();
  } catch (error) {
    // Half a file would keep a full disk full.
    await rm(partial, { force: true });
    throw error;
  } finally {
    await file.close();
  }
  await rename(partial, path);
  await syncFolder(dirname(path));
  if (created) await syncFolder(dirname(created));
}

/** Uploads, stored once for each company under the hash of their bytes. */
export function openFileStore(dataDir: string) {
  const pathOf = (companyId: string, sha256: string) => join(dataDir, 'files', companyId, sha256);
  return {
    put: (companyId: string, sha256: string, bytes: Uint8Array) => writeDurably(pathOf(companyId, sha256), bytes),
    get: (companyId: string, sha256: string) => readFile(pathOf(companyId, sha256)),
  };
}
