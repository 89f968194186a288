import { toast } from '@/components';
import { apiUrl, authHeaders } from '@/data';
import { shareFile } from '@/platform/shareFile';

/** Shares a file of the API. The download cannot renew an expired session by itself, so `refetch` goes first. */
export async function shareDownload(refetch: () => unknown, path: string, name: string, type: string) {
  await refetch();
  await shareFile({ uri: apiUrl(path), headers: authHeaders(), name, type }).catch(() =>
    toast.error('The file could not be downloaded. Try again.'),
  );
}
