import { shareFile } from '@/platform/shareFile';
import { authHeaders } from './media';
import { request } from './request';
import { apiUrl } from './serverAddress';
import { showFailure } from './showFailure';

/** Hands a file of the API to the share sheet, or on the web to the downloads folder. A failure is shown. */
export async function shareDownload(path: string, name: string, type: string) {
  try {
    // The download goes round `request`, so this renews an expired session for it and tells whether we are offline.
    await request({ url: '/me' });
    await shareFile({ uri: apiUrl(path), headers: authHeaders(), name, type });
  } catch (error) {
    showFailure(error);
  }
}
