// Every change to a user's stored work goes to its shelf first, and to the screens after.
import type { UnknownAction } from '@reduxjs/toolkit';
import { inTurn } from '@/platform/inTurn';
import { deleteWaitingFile, waitingFileNames } from '@/platform/waitingFiles';
import { shelf } from '../storage/shelf';
import { store } from '../store';
import { filesOf, referencesIn, timeOf, type OutboxItem } from './item';
import { arrivalNoted, itemRemoved, itemStored, outboxChanged, type KeptForm } from './slice';

export const itemShelf = shelf<OutboxItem>('outbox');
/** The id that the server gave a waiting file or a queued receipt. */
export const arrivalShelf = shelf<string>('arrival');
export const formShelf = shelf<KeptForm>('form');

export const openUserId = (): string | undefined => store.getState().session.account?.user.id;

/** Work that ends after its user has signed out must not show to the next one. */
export function showTo(userId: string, action: UnknownAction): void {
  if (openUserId() === userId) store.dispatch(action);
}

export const loadItems = (userId: string): Promise<OutboxItem[]> =>
  inTurn('outbox-rows', async () => {
    const items = [...(await itemShelf.readAll(userId)).values()];
    showTo(userId, outboxChanged({ items, arrivals: Object.fromEntries(await arrivalShelf.readAll(userId)) }));
    return items;
  });

async function put(userId: string, item: OutboxItem): Promise<OutboxItem> {
  await itemShelf.write(userId, item.id, item);
  showTo(userId, itemStored(item));
  return item;
}

export const storeItem = (userId: string, item: OutboxItem) => inTurn('outbox-rows', () => put(userId, item));

/** Changes an item as it is stored now. Gives nothing if it is gone, or if `change` declines by giving nothing. */
export const changeItem = (userId: string, id: string, change: (item: OutboxItem) => Partial<OutboxItem> | undefined) =>
  inTurn('outbox-rows', async () => {
    const item = await itemShelf.read(userId, id);
    const changes = item && change(item);
    return changes && put(userId, { ...item, ...changes });
  });

export const removeItem = (userId: string, id: string) =>
  inTurn('outbox-rows', async () => {
    await itemShelf.remove(userId, id);
    showTo(userId, itemRemoved(id));
  });

export async function removeWithFiles(userId: string, item: OutboxItem): Promise<void> {
  await removeItem(userId, item.id);
  await Promise.all(filesOf(item).map(deleteWaitingFile));
}

export async function noteArrival(userId: string, reference: string, id: string): Promise<void> {
  await arrivalShelf.write(userId, reference, id);
  showTo(userId, arrivalNoted({ reference, id }));
}

/** Another tab may be about to name a file that it has just stored. */
const LEFTOVER_AFTER_MS = 24 * 3600_000;

/** Deletes the files and notes that no item or form names any more, such as the photo of a discarded form. */
export async function sweepLeftovers(userId: string): Promise<void> {
  const named = new Set(referencesIn([...(await itemShelf.readAll()), ...(await formShelf.readAll())]));
  const isLeftover = (reference: string) => !named.has(reference) && Date.now() - timeOf(reference) > LEFTOVER_AFTER_MS;
  await Promise.all((await waitingFileNames()).filter(isLeftover).map(deleteWaitingFile));
  await arrivalShelf.remove(userId, ...[...(await arrivalShelf.readAll(userId)).keys()].filter(isLeftover));
}
