import type { Receipt } from '@payables/domain';

import { filesOf, itemsOf, timeOf, useMe, useOutbox, useQueued, type OutboxItem } from '@/data';
import { useReceiptsInfiniteQuery, type ReceiptFilter } from '@/data/endpoints/receipts';

export type GalleryReceipt = { receipt: Receipt; queued?: OutboxItem };

const BLANK = { merchant: null, amount: null, currency: null, date: null, paidByCard: false, linkedTo: null };

/** The receipts that are still in the outbox, under their ids there, and then the server's. */
export function useGallery(filter: ReceiptFilter | undefined) {
  const userId = useMe().user.id;
  const query = useReceiptsInfiniteQuery({ filter });
  const arrivals = useOutbox('arrivals');
  const queued = useQueued(filter === 'attached' ? [] : ['receipt']).map((item) => {
    const createdAt = new Date(timeOf(item.id)).toISOString();
    return { receipt: { ...BLANK, id: item.id, userId, fileKey: filesOf(item)[0] ?? '', createdAt }, queued: item };
  });
  // Another filter's receipts may stay while this one loads, but not once it has failed.
  const data = query.error ? query.currentData : query.data;
  const receipts: GalleryReceipt[] = [...queued, ...itemsOf(data).map((receipt) => ({ receipt }))];
  return { query: { ...query, data }, receipts, arrivals };
}
