import { toast } from '@/platform/notices';
import { shareFile } from '@/platform/shareFile';
import { authHeaders } from './media';
import { apiUrl } from './serverAddress';

/** A download cannot renew an expired session by itself, so `refetch`, any request of the API, goes first. */
export async function shareDownload(refetch: () => unknown, path: string, name: string, type: string) {
  await refetch();
  await shareFile({ uri: apiUrl(path), headers: authHeaders(), name, type }).catch(() =>
    toast.error('The file could not be downloaded. Try again.'),
  );
}
