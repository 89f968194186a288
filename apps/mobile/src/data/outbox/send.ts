// Empties the outbox in order. A failure that may pass holds the line and backs off; a refusal parks its item.
import type { Receipt } from '@payables/domain';
import { inTurn } from '@/platform/inTurn';
import { api } from '../api';
import { isOnline } from '../connection';
import { receiptArrived } from '../endpoints/receipts';
import { hasReason, toFailure, type ApiFailure } from '../failure';
import { showStorageFailure, STORAGE_FAILURE } from '../storage/shelf';
import { store } from '../store';
import { deliver, printedAccounts, type Arrived } from './deliver';
import type { OutboxItem } from './item';
import { changeItem, itemShelf, loadItems, noteArrival, openUserId, removeWithFiles, showTo } from './shelves';
import { outboxChanged } from './slice';

export type Outcome = { record: Arrived } | { refusal: ApiFailure };

/** The screens that are waiting to hear of an item, by its id. */
export const awaited = new Map<string, (outcome: Outcome) => void>();

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;
/** An item that breaks the server this many times running steps aside for those behind it. */
const MOST_SERVER_ERRORS = 5;

let failures = 0;
let serverErrors = 0;
let nextTry: ReturnType<typeof setTimeout> | undefined;

export const refreshLists = () =>
  api.util.invalidateTags(['Receipt', 'Invoice', 'Order', 'Expense', 'Waiting', 'Dashboard', 'Activity']);

const isRefusal = ({ status }: ApiFailure) => status >= 400 && status < 500 && ![401, 408, 429].includes(status);

function parkingOf(failure: ApiFailure): OutboxItem['parked'] {
  if (failure.status === 409) return { cause: 'conflict', message: 'Someone else has changed this meanwhile.' };
  if (hasReason(failure, 'idempotency_mismatch'))
    return { cause: 'refused', message: 'An earlier copy has already arrived. Check that one, then discard this.' };
  return { cause: 'refused', message: failure.reasons.map(({ message }) => message).join(' ') || failure.message };
}

async function settle(userId: string, item: OutboxItem, record: Arrived): Promise<void> {
  const { over } = item;
  if (item.kind === 'receipt' && record.id) await noteArrival(userId, item.id, record.id);
  if (over && record.version) {
    // A later edit of the same draft began from this one, and must not be taken for someone else's.
    const moved = { over: { id: over.id, version: record.version } };
    for (const later of (await itemShelf.readAll(userId)).values()) {
      if (later.id > item.id && later.over?.id === over.id && later.over.version === over.version)
        await changeItem(userId, later.id, () => moved);
    }
  }
  await removeWithFiles(userId, item);
  printedAccounts.delete(item.id);
  if (item.kind === 'receipt' && openUserId() === userId) store.dispatch(receiptArrived(record as Receipt));
  showTo(userId, refreshLists());
  awaited.get(item.id)?.({ record });
}

async function sendOne(userId: string, item: OutboxItem): Promise<void> {
  showTo(userId, outboxChanged({ sending: { id: item.id, share: 0 } }));
  try {
    const record = await deliver(userId, item);
    if (record) await settle(userId, item, record);
  } catch (error) {
    const failure = toFailure(error);
    const refused = isRefusal(failure);
    if (!refused && !(failure.status === 500 && ++serverErrors >= MOST_SERVER_ERRORS)) throw failure;
    await changeItem(userId, item.id, ({ inDoubt }) => ({ parked: parkingOf(failure), inDoubt: inDoubt && !refused }));
    if (refused) awaited.get(item.id)?.({ refusal: failure });
  }
  [failures, serverErrors] = [0, 0];
}

async function sendWaiting(userId: string): Promise<void> {
  const maySend = () => isOnline() && openUserId() === userId;
  clearTimeout(nextTry);
  let delay: string | undefined;
  try {
    for (const { id } of await loadItems(userId)) {
      const item = maySend() ? await itemShelf.read(userId, id) : undefined;
      if (item && !item.parked) await sendOne(userId, item);
    }
  } catch (error) {
    if (error === STORAGE_FAILURE) showStorageFailure();
    delay = toFailure(error).message;
    // Uneven, so that the phones of a site do not all come back at one moment.
    const pause = Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** failures++) * (0.75 + Math.random() / 4);
    if (maySend()) nextTry = setTimeout(sendOutbox, pause);
  }
  showTo(userId, outboxChanged({ sending: undefined, delay }));
}

/** Tries now, whatever pause was running. Ends when the line is empty or held up. One tab sends at a time. */
export async function sendOutbox(): Promise<void> {
  const userId = openUserId();
  if (userId) await inTurn('outbox', () => sendWaiting(userId));
}
