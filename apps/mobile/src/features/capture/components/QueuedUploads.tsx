import { useState } from 'react';

import { Button, Card, Notice, Progress } from '@/components';
import { sendOutbox, useOnline, useOutbox, useQueued } from '@/data';
import { usePendingCards } from '@/features/outbox';
import { formatCount } from '@/format';

/** How far a batch of files has got, and a card for each that has not gone up. */
export function QueuedUploads() {
  const online = useOnline();
  const [sending, delay] = [useOutbox('sending'), useOutbox('delay')];
  const cards = usePendingCards(['capture']);
  const left = useQueued(['capture']).filter(({ parked }) => !parked).length;
  const [batch, setBatch] = useState(left);
  if (left > batch || (left === 0 && batch > 0)) setBatch(left);

  const files = formatCount(left, 'file');
  const heldUp = !online ? 'They go up when you are online.' : !sending && delay;
  return (
    <>
      {left > 0 &&
        (heldUp ? (
          <Notice tone="waiting" title={`${files} waiting to upload`} message={heldUp}>
            {online && <Button label="Try again" variant="outlined" size="small" onPress={() => void sendOutbox()} />}
          </Notice>
        ) : (
          <Card>
            <Progress label={`Uploading, ${files} left`} share={(batch - left + (sending?.share ?? 0)) / batch} />
          </Card>
        ))}
      {cards}
    </>
  );
}
