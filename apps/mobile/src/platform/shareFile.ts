import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { RemoteFile } from './localFile';

/** The share sheet takes only local files, so the file is downloaded to the cache first. */
export async function shareFile({ uri, headers, name, type }: RemoteFile): Promise<void> {
  const target = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
  const copy = await File.downloadFileAsync(uri, target, { headers, idempotent: true });
  await shareAsync(copy.uri, { mimeType: type });
}
