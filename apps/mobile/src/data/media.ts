import { useMemo, useSyncExternalStore } from 'react';
import { appendFile, type FileToSend } from '@/platform/formFile';
import { currentCredentials, onCredentialsChange } from './credentials';
import { request } from './request';
import { apiUrl } from './serverAddress';

const UPLOAD_TIMEOUT_MS = 180_000;

/** `onProgress` gets a share from 0 to 1. Throws an ApiFailure. */
export async function uploadFile(file: FileToSend, onProgress?: (share: number) => void): Promise<{ fileKey: string }> {
  const body = new FormData();
  await appendFile(body, 'file', file);
  return request(
    { url: '/media', method: 'POST', body },
    { identity: file.uri, timeout: UPLOAD_TIMEOUT_MS, onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0) },
  );
}

export type MediaSource = { uri: string; headers: Record<string, string>; cacheKey: string };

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

/** A stored file, or one page of it as a picture. */
export function useMediaSource(fileKey: string | null | undefined, page?: number) {
  const part = page === undefined ? '' : `/pages/${page}`;
  return useFileSource(fileKey ? `/media/${fileKey}${part}` : undefined);
}

/** For a download that does not go through `request`. */
export const authHeaders = () => ({ Authorization: `Bearer ${accessToken()}` });
