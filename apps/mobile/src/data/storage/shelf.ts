// The one door to the device's storage. A row's key is payables/<shelf>/<owner>/<id>.
import { inTurn } from '@/platform/inTurn';
import { flash } from '@/platform/notices';
import { deleteRows, readRows, rowKeys, watchRows, writeRow } from '@/platform/rows';
import type { ApiFailure } from '../failure';
import { migrate } from './migrations';
import { withoutSecrets } from './secrets';

type ShelfName = 'server' | 'account' | 'cache' | 'attempt' | 'outbox' | 'arrival' | 'form';

/** The owner of what belongs to no user. */
export const DEVICE = 'device';

/** Android stores a longer row, and then cannot read it back. Its limit is 2 MB. */
export const MAX_ROW_BYTES = 1_000_000;

export const STORAGE_FAILURE: ApiFailure = {
  status: 0,
  message: 'This device could not store your work. Free some space, then try again.',
  reasons: [],
};

/** As UTF-8 at the most, without encoding it. */
export const bytesOf = (text: string): number => text.length + 2 * text.replace(/[ -~]+/g, '').length;

let migrated: Promise<void> | undefined;

const opened = () =>
  (migrated ??= inTurn('migrations', migrate).catch((error: unknown) => {
    migrated = undefined;
    throw error;
  }));

async function keysUnder(prefix: string): Promise<string[]> {
  await opened();
  return (await rowKeys()).filter((key) => key.startsWith(prefix)).sort();
}

function parse<Value>(text: string | null | undefined): Value | undefined {
  try {
    return text ? (JSON.parse(text) as Value) : undefined;
  } catch {
    return undefined;
  }
}

async function put(key: string, text: string): Promise<void> {
  if (bytesOf(text) > MAX_ROW_BYTES) throw STORAGE_FAILURE;
  try {
    await opened();
    await writeRow(key, text).catch(async () => {
      // What the server can send again makes room for what it cannot.
      await deleteRows(await keysUnder('payables/cache/'));
      await writeRow(key, text);
    });
  } catch {
    throw STORAGE_FAILURE;
  }
}

export function shelf<Value>(name: ShelfName) {
  const prefixOf = (owner?: string) => `payables/${name}/${owner ? `${owner}/` : ''}`;
  return {
    async read(owner: string, id: string): Promise<Value | undefined> {
      await opened();
      return parse<Value>((await readRows([prefixOf(owner) + id]))[0]);
    },
    /** In the order of their ids. With no owner, everybody's, and each id then starts with its owner. */
    async readAll(owner?: string): Promise<Map<string, Value>> {
      const keys = await keysUnder(prefixOf(owner));
      const texts = await readRows(keys);
      return new Map(
        keys.flatMap((key, index) => {
          const value = parse<Value>(texts[index]);
          return value === undefined ? [] : [[key.slice(prefixOf(owner).length), value] as const];
        }),
      );
    },
    /** Throws STORAGE_FAILURE, which the caller must show. Secrets are left out, whatever the value holds. */
    write: (owner: string, id: string, value: Value) => put(prefixOf(owner) + id, withoutSecrets(value)),
    async remove(owner: string, ...ids: string[]): Promise<void> {
      await opened();
      await deleteRows(ids.map((id) => prefixOf(owner) + id));
    },
    clear: async () => deleteRows(await keysUnder(prefixOf())),
    /** Calls back when another browser tab changes this shelf. */
    watch: (onChange: () => void) => watchRows((key) => key.startsWith(prefixOf()) && onChange()),
  };
}

const QUIET_MS = 60_000;
let lastShown = 0;

/** For a write that nobody is waiting on. A full disk fails many in a row, and one notice serves for them all. */
export function showStorageFailure(): void {
  if (Date.now() - lastShown < QUIET_MS) return;
  lastShown = Date.now();
  flash.error(STORAGE_FAILURE.message);
}
