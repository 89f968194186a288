import { useEffect, useRef, useState } from 'react';

import {
  discardItem,
  enqueue,
  enqueueForEditor,
  isOnline,
  OFFLINE,
  sendOutbox,
  showFailure,
  useOnline,
  useOutbox,
} from '@/data';
import { keepPages } from '@/features/outbox';
import type { LocalFile } from '@/platform/localFile';

import type { UploadState } from './useUpload';

/**
 * Sends an invoice's pages through the outbox, so that nothing is lost if the app is closed on the way. While this
 * screen stays open they come back as `fileKeys`, for the editor. Otherwise they are `left` to become a draft.
 */
export function usePageUpload() {
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [itemId, setItemId] = useState<string>();
  const [fileKeys, setFileKeys] = useState<string[]>();
  const [left, setLeft] = useState(false);
  const letGo = useRef(() => {});
  useEffect(() => () => letGo.current(), []);

  const online = useOnline();
  const [sending, delay] = [useOutbox('sending'), useOutbox('delay')];
  const item = useOutbox('items').find(({ id }) => id === itemId);
  // Gone from an outbox that is at rest, and not handed over: another tab has sent it.
  const sentElsewhere = !!itemId && !item && !sending && !fileKeys;

  function stateOf(): UploadState {
    if (files.length === 0) return { step: 'idle' };
    if (item?.parked) return { step: 'failed', message: item.parked.message, canRetry: false };
    const message = !online ? OFFLINE.message : !sending && delay;
    if (item && message) return { step: 'failed', message, canRetry: true };
    return { step: 'sending', share: sending && sending.id === itemId ? sending.share : 0 };
  }

  async function store(pages: LocalFile[]) {
    const entry = await keepPages(pages);
    if (!isOnline()) return enqueue(entry).then(() => setLeft(true));
    const queued = await enqueueForEditor(entry, setFileKeys);
    letGo.current = queued.letGo;
    setItemId(queued.id);
  }

  return {
    state: stateOf(),
    files,
    fileKeys,
    left: left || sentElsewhere,
    isStored: !!itemId || left,
    async send(pages: LocalFile[]) {
      if (pages.length === 0) return;
      setFiles(pages);
      await store(pages).catch((error: unknown) => {
        setFiles([]);
        showFailure(error);
      });
    },
    retry: sendOutbox,
    sendLater: () => setLeft(true),
    discard() {
      setItemId(undefined);
      setFiles([]);
      if (item) discardItem(item).catch(showFailure);
    },
  };
}
