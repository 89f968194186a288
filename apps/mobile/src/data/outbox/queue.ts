// What screens do with the outbox.
import { MAX_UPLOAD_BYTES } from '@payables/domain';
import { deleteWaitingFile, keepWaitingFile } from '@/platform/waitingFiles';
import { isOnline } from '../connection';
import type { ApiFailure } from '../failure';
import { STORAGE_FAILURE } from '../storage/shelf';
import { store } from '../store';
import { printedAccounts, takers } from './deliver';
import { newReference, type OutboxEntry, type OutboxItem } from './item';
import { awaited, sendOutbox, type Outcome } from './send';
import { changeItem, openUserId, removeItem, removeWithFiles, storeItem } from './shelves';

const TOO_LARGE: ApiFailure = { status: 413, message: 'This file is over 10 MB. Choose a smaller one.', reasons: [] };
const SIGNED_OUT: ApiFailure = { status: 401, message: 'Sign in again to save this.', reasons: [] };

/** A form waits this long for the server before it leaves its item to the outbox. */
const PATIENCE_MS = 20_000;

function owner(): string {
  const userId = openUserId();
  if (!userId) throw SIGNED_OUT;
  return userId;
}

/** Stores a file on the device. The name that it gives stands for a file key in a form or an entry's body. */
export async function keepFile({ uri }: { uri: string }): Promise<string> {
  const name = newReference('file');
  const size = await keepWaitingFile(name, uri).catch(() => Promise.reject(STORAGE_FAILURE));
  if (size <= MAX_UPLOAD_BYTES) return name;
  await deleteWaitingFile(name);
  throw TOO_LARGE;
}

function storeEntry(entry: OutboxEntry, replaces?: OutboxItem): Promise<OutboxItem> {
  // A corrected item keeps its key and its place in the line.
  const id = replaces?.id ?? newReference('item', store.getState().outbox.items.at(-1)?.id);
  const { iban } = entry.body as { iban?: string | null };
  if (iban) printedAccounts.set(id, iban);
  return storeItem(owner(), { ...entry, id, printsAccount: !!iban || replaces?.printsAccount });
}

/** Stores an entry, to be sent as soon as can be. Throws only if the device cannot store it. */
export async function enqueue(entry: OutboxEntry): Promise<void> {
  await storeEntry(entry);
  void sendOutbox();
}

/**
 * Queues an invoice's pages, and gives their file keys to `take` in place of making a draft of them. After `letGo`,
 * or if the app is closed first, they become a draft like any other capture.
 */
export async function enqueueForEditor(entry: OutboxEntry, take: (fileKeys: string[]) => void) {
  const { id } = await storeEntry(entry);
  takers.set(id, take);
  void sendOutbox();
  return { id, letGo: () => void takers.delete(id) };
}

/**
 * Stores an entry, and waits a while for it to arrive. Gives its record, or why it is still in the outbox. A refusal
 * is thrown and not parked, since the form that can put it right is still open. A conflict stays parked, since only a
 * form opened on the latest version can.
 */
export async function sendOrQueue<Saved>(
  entry: OutboxEntry,
  replaces?: OutboxItem,
): Promise<{ record: Saved } | 'pending' | 'conflict'> {
  const userId = owner();
  const { id } = await storeEntry(entry, replaces);
  if (!isOnline()) return 'pending';
  let patience: ReturnType<typeof setTimeout> | undefined;
  const outcome = await new Promise<Outcome | void>((resolve) => {
    awaited.set(id, resolve);
    patience = setTimeout(resolve, PATIENCE_MS);
    void sendOutbox().then(resolve);
  });
  clearTimeout(patience);
  awaited.delete(id);
  if (!outcome) return 'pending';
  if ('record' in outcome) return { record: outcome.record as Saved };
  if (outcome.refusal.status === 409) return 'conflict';
  if (!replaces) await removeItem(userId, id);
  throw outcome.refusal;
}

export async function retryItem(id: string): Promise<void> {
  await changeItem(owner(), id, () => ({ parked: undefined }));
  await sendOutbox();
}

export const discardItem = (item: OutboxItem): Promise<void> => removeWithFiles(owner(), item);

const EDITING = { cause: 'editing', message: 'You opened this to change it, so it has not been sent.' } as const;

/** Keeps an item back while its form is open. Gives nothing if it has left already, or may have. */
export const holdItem = (id: string): Promise<OutboxItem | undefined> =>
  changeItem(owner(), id, ({ inDoubt, parked }) => (inDoubt ? undefined : { parked: parked ?? EDITING }));

export async function releaseItem(id: string): Promise<void> {
  await changeItem(owner(), id, ({ parked }) => (parked?.cause === 'editing' ? { parked: undefined } : undefined));
  await sendOutbox();
}
