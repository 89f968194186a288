// Files that each become a draft to review. The queue lives outside any screen, so it goes on while drafts are checked.
import { useSyncExternalStore } from 'react';

import { toFailure, uploadFile } from '@/data';
import { currentCredentials, onCredentialsChange } from '@/data/credentials';
import { intakeApi } from '@/data/endpoints/intake';
import { store } from '@/data/store';
import type { LocalFile } from '@/platform/localFile';
import { shrinkPhoto } from '@/platform/shrinkPhoto';

import { failedUpload, type UploadState } from './hooks/useUpload';

export interface QueuedFile {
  id: number;
  userId: string | undefined;
  file: LocalFile;
  state: UploadState | { step: 'done' };
  /** What a retry need not do again. */
  shrunk?: LocalFile;
  fileKey?: string;
}

const NAME_LIMIT = 200;

let queue: QueuedFile[] = [];
let lastId = 0;
let working = false;
const listeners = new Set<() => void>();

function publish(next: QueuedFile[]) {
  // Those that are done count towards "12 of 30" until the whole batch is.
  queue = next.every(({ state }) => state.step === 'done') ? [] : next;
  listeners.forEach((listener) => listener());
}

const change = (id: number, changes: Partial<QueuedFile>) =>
  publish(queue.map((item) => (item.id === id ? { ...item, ...changes } : item)));

// One person's files must never go up under the next person's session.
onCredentialsChange(() => publish(queue.filter(({ userId }) => userId === currentCredentials()?.userId)));

async function send({ id, file, ...done }: QueuedFile) {
  const isQueued = () => queue.some((item) => item.id === id);
  const report = (share: number) => change(id, { state: { step: 'sending', share } });
  report(0);
  const shrunk = done.shrunk ?? (file.type.startsWith('image/') ? await shrinkPhoto(file) : file);
  change(id, { shrunk });
  if (!isQueued()) return;
  const fileKey = done.fileKey ?? (await uploadFile(shrunk, report)).fileKey;
  change(id, { fileKey });
  if (!isQueued()) return;
  const body = { fileKeys: [fileKey], fileName: file.name.slice(0, NAME_LIMIT) };
  await store.dispatch(intakeApi.endpoints.admitDraft.initiate(body, { track: false })).unwrap();
  change(id, { state: { step: 'done' } });
}

/** One at a time: a decoded photo takes about 50 MB, and the first draft is ready the sooner. */
async function work() {
  if (working) return;
  working = true;
  for (let next; (next = queue.find(({ state }) => state.step === 'idle'));) {
    const { id } = next;
    await send(next).catch((error: unknown) => change(id, { state: failedUpload(toFailure(error)) }));
  }
  working = false;
}

export function queueFiles(files: LocalFile[]) {
  const userId = currentCredentials()?.userId;
  publish([...queue, ...files.map((file): QueuedFile => ({ id: ++lastId, userId, file, state: { step: 'idle' } }))]);
  void work();
}

export const canRetry = ({ state }: QueuedFile) => state.step === 'failed' && state.canRetry;

export function retryFailed() {
  publish(queue.map((item) => (canRetry(item) ? { ...item, state: { step: 'idle' } } : item)));
  void work();
}

export const removeQueued = (id: number) => publish(queue.filter((item) => item.id !== id));

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
const snapshot = () => queue;

export const useUploadQueue = () => useSyncExternalStore(subscribe, snapshot, snapshot);
