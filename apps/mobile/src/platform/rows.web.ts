import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

// IndexedDB, because one tab can read stale values from localStorage after another has written.
const rows = createStore('payables', 'rows');
const otherTabs = new BroadcastChannel('payables.rows');

export const rowKeys = (): Promise<readonly string[]> => keys<string>(rows);

export const readRows = async (names: string[]): Promise<(string | null)[]> =>
  (await getMany<string | undefined>(names, rows)).map((text) => text ?? null);

export async function writeRow(key: string, text: string): Promise<void> {
  await set(key, text, rows);
  otherTabs.postMessage(key);
}

export async function deleteRows(names: string[]): Promise<void> {
  await delMany(names, rows);
  names.forEach((key) => otherTabs.postMessage(key));
}

/** Calls back when another tab changes a row. */
export function watchRows(onChange: (key: string) => void): () => void {
  const listener = ({ data }: MessageEvent<string>) => onChange(data);
  otherTabs.addEventListener('message', listener);
  return () => otherTabs.removeEventListener('message', listener);
}
