import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { appendFile, type FileToSend } from '@/platform/formFile';
import { waitingFileUri } from '@/platform/waitingFiles';
import { currentCredentials, onCredentialsChange } from './credentials';
import { isWaitingFile } from './outbox/item';
import { request, type Queued } from './request';
import { apiUrl } from './serverAddress';

const UPLOAD_TIMEOUT_MS = 180_000;

/** `onProgress` gets a share from 0 to 1. Throws an ApiFailure. */
export async function uploadFile(
  file: FileToSend,
  onProgress?: (share: number) => void,
  queued?: Queued,
): Promise<{ fileKey: string }> {
  const body = new FormData();
  await appendFile(body, 'file', file);
  return request(
    { url: '/media', method: 'POST', body },
    {
      identity: file.uri,
      queued,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
    },
  );
}

export type MediaSource = { uri: string; headers?: Record<string, string>; cacheKey: string };

const accessToken = () => currentCredentials()?.accessToken;

/** A picture at a path of the API, for expo-image. It changes, and so loads again, with the token. */
export function useFileSource(path: string | undefined): MediaSource | undefined {
  const token = useSyncExternalStore(onCredentialsChange, accessToken, accessToken);
  return useMemo(() => {
    if (!path || !token) return undefined;
    const uri = apiUrl(path);
    return { uri, headers: { Authorization: `Bearer ${token}` }, cacheKey: uri };
  }, [path, token]);
}

function useWaitingSource(name: string | undefined): MediaSource | undefined {
  const [source, setSource] = useState<MediaSource>();
  useEffect(() => {
    if (name) void waitingFileUri(name).then((uri) => uri && setSource({ uri, cacheKey: name }));
  }, [name]);
  return source?.cacheKey === name ? source : undefined;
}

/** A stored file, or one page or a thumbnail of it as a picture. A file that is still on the device is its own picture. */
export function useMediaSource(fileKey: string | null | undefined, page?: number | 'thumbnail') {
  const part = page === undefined ? '' : page === 'thumbnail' ? '/thumbnail' : `/pages/${page}`;
  const waiting = fileKey && isWaitingFile(fileKey) ? fileKey : undefined;
  const local = useWaitingSource(waiting);
  return useFileSource(fileKey && !waiting ? `/media/${fileKey}${part}` : undefined) ?? local;
}

/** For a download that does not go through `request`. */
export const authHeaders = () => ({ Authorization: `Bearer ${accessToken()}` });
