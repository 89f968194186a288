import { isBeingRead } from '@payables/domain';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { flash } from '@/components';
import { itemsOf } from '@/data';
import { useToReviewInfiniteQuery } from '@/data/endpoints/intake';
import { queueFiles } from '@/features/capture';
import { pickInvoiceFiles, pickUnscaledPhotos, type LocalFile } from '@/platform/pickers';

const POLL_MS = { reading: 1000, idle: 15_000 };

export function useToReview() {
  const inFront = useIsFocused();
  const [reading, setReading] = useState(false);
  const [adding, setAdding] = useState(false);
  const query = useToReviewInfiniteQuery(undefined, {
    pollingInterval: inFront ? POLL_MS[reading ? 'reading' : 'idle'] : 0,
    skipPollingIfUnfocused: true,
  });
  const { count = 0, beingRead = 0 } = query.data?.pages[0] ?? {};
  if (reading !== beingRead > 0) setReading(beingRead > 0);

  // Nothing is asked while a draft is open over the list.
  const { refetch } = query;
  useEffect(() => void (inFront && refetch()), [inFront, refetch]);

  const items = itemsOf(query.data);
  const first = items.find((item) => !isBeingRead(item)) ?? items[0];
  const open = (id: string) => router.push({ pathname: '/invoice/edit', params: { id } });
  const add = (picking: Promise<LocalFile[]>) =>
    picking
      // An iPhone cannot show a picker over a sheet that is closing.
      .finally(() => setAdding(false))
      .then(queueFiles, () => flash.error('Those files could not be opened. Choose others.'));

  return {
    query,
    count,
    beingRead,
    open,
    start: first && (() => open(first.id)),
    adding,
    setAdding,
    addFiles: () => add(pickInvoiceFiles()),
    addPhotos: () => add(pickUnscaledPhotos()),
  };
}
