import { useRef, useState } from 'react';

import { toFailure, uploadFile } from '@/data';
import type { LocalFile } from '@/platform/localFile';

export type UploadState =
  { step: 'idle' } | { step: 'sending'; share: number } | { step: 'failed'; message: string; canRetry: boolean };

/** The server has judged the file itself, so sending it again cannot help. */
const REFUSALS = [413, 415, 422];

/** Uploads files in order, then hands their keys to `onUploaded`. A retry skips the files that have arrived. */
export function useUpload(onUploaded: (fileKeys: string[]) => unknown) {
  const [state, setState] = useState<UploadState>({ step: 'idle' });
  const [files, setFiles] = useState<LocalFile[]>([]);
  const arrived = useRef(new Map<string, string>());

  async function send(batch: LocalFile[]) {
    if (batch.length === 0) return;
    setFiles(batch);
    setState({ step: 'sending', share: 0 });
    try {
      const fileKeys: string[] = [];
      for (const [index, file] of batch.entries()) {
        const report = (share: number) => setState({ step: 'sending', share: (index + share) / batch.length });
        const fileKey = arrived.current.get(file.uri) ?? (await uploadFile(file, report)).fileKey;
        arrived.current.set(file.uri, fileKey);
        fileKeys.push(fileKey);
      }
      await onUploaded(fileKeys);
      setState({ step: 'idle' });
    } catch (error) {
      const { status, message, reasons } = toFailure(error);
      setState({ step: 'failed', message: reasons[0]?.message ?? message, canRetry: !REFUSALS.includes(status) });
    }
  }

  return { state, files, send, retry: () => send(files), discard: () => setState({ step: 'idle' }) };
}
