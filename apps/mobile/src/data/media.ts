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

/** A stored file, or one page of it as a picture, for expo-image. It changes, and so loads again, with the token. */
export function useMediaSource(fileKey: string | null | undefined, page?: number): MediaSource | undefined {
  const token = useSyncExternalStore(onCredentialsChange, accessToken, accessToken);
  return useMemo(() => {
    if (!fileKey || !token) return undefined;
    const uri = apiUrl(page === undefined ? `/media/${fileKey}` : `/media/${fileKey}/pages/${page}`);
    return { uri, headers: { Authorization: `Bearer ${token}` }, cacheKey: uri };
  }, [fileKey, page, token]);
}

/** For a download that does not go through `request`. */
export const authHeaders = () => ({ Authorization: `Bearer ${accessToken()}` });
