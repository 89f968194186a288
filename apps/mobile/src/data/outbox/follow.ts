import { showStorageFailure } from '../storage/shelf';
import { store } from '../store';
import { refreshLists, sendOutbox } from './send';
import { formShelf, itemShelf, loadItems, openUserId, showTo, sweepLeftovers } from './shelves';
import { outboxChanged, type OutboxState } from './slice';

/** Read before the first screen is drawn, so that a form opens on what was typed. */
export async function storedWork(userId: string): Promise<Partial<OutboxState>> {
  const [items, forms] = await Promise.all([itemShelf.readAll(userId), formShelf.readAll(userId)]);
  return { items: [...items.values()], unfinished: Object.fromEntries(forms) };
}

export function resumeWork(userId: string, work: Partial<OutboxState>): void {
  showTo(userId, outboxChanged(work));
  sendOutbox()
    .then(() => sweepLeftovers(userId))
    .catch(showStorageFailure);
}

const SETTLE_MS = 200;

/** Shows what other tabs queue and send, and takes over what one leaves behind when it is closed. */
export function followOutbox(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  async function catchUp() {
    timer = undefined;
    const userId = openUserId();
    if (!userId) return;
    const before = store.getState().outbox.items;
    const items = await loadItems(userId);
    if (before.some(({ id }) => !items.some((item) => item.id === id))) showTo(userId, refreshLists());
    if (items.some(({ id }) => !before.some((item) => item.id === id))) void sendOutbox();
  }
  return itemShelf.watch(() => {
    timer ??= setTimeout(() => catchUp().catch(showStorageFailure), SETTLE_MS);
  });
}
