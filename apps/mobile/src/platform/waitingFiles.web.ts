import { createStore, del, get, keys, set } from 'idb-keyval';

const files = createStore('payables-files', 'files');
const addresses = new Map<string, string>();

/** Copies a captured file to where it outlasts the page, and gives its size in bytes. */
export async function keepWaitingFile(name: string, uri: string): Promise<number> {
  // Bytes, since Safari's private windows refuse to store a Blob.
  const bytes = await (await fetch(uri)).arrayBuffer();
  await set(name, bytes, files);
  // Asks the browser not to evict this site's data when the disk runs low.
  void navigator.storage?.persist?.();
  return bytes.byteLength;
}

export async function waitingFileUri(name: string): Promise<string | undefined> {
  const bytes = addresses.has(name) ? undefined : await get<ArrayBuffer>(name, files);
  if (bytes && !addresses.has(name)) addresses.set(name, URL.createObjectURL(new Blob([bytes])));
  return addresses.get(name);
}

export const waitingFileNames = (): Promise<string[]> => keys<string>(files);

export async function deleteWaitingFile(name: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
  await del(name, files);
}
