import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';

import { Button, Card, Progress, RoundButton, Row } from '@/components';
import { formatCount } from '@/format';

import { canRetry, removeQueued, retryFailed, useUploadQueue } from '../uploadQueue';

/** How far a batch of files has got, and those that did not go up. */
export function QueuedUploads() {
  const queue = useUploadQueue();
  const sending = queue.find(({ state }) => state.step === 'sending')?.state;
  const failed = queue.flatMap(({ id, file, state }) => (state.step === 'failed' ? [{ id, file, ...state }] : []));
  const finished = failed.length + queue.filter(({ state }) => state.step === 'done').length;
  const retries = queue.filter(canRetry).length;
  return (
    <>
      {finished < queue.length && (
        <Card>
          <Progress
            share={(finished + (sending?.step === 'sending' ? sending.share : 0)) / queue.length}
            label={`Uploading ${finished + 1} of ${queue.length}`}
          />
        </Card>
      )}
      {retries > 0 && <Button label={`Retry ${formatCount(retries, 'file')}`} onPress={retryFailed} />}
      {failed.length > 0 && (
        <Card variant="rows">
          {failed.map(({ id, file, message }) => (
            <Row
              key={id}
              icon={FileX}
              tone="bad"
              title={file.name}
              note={`Not uploaded. ${message}`}
              right={<RoundButton bare icon={X} label={`Dismiss ${file.name}`} onPress={() => removeQueued(id)} />}
            />
          ))}
        </Card>
      )}
    </>
  );
}
