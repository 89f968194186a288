import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { RemoteFile } from './localFile';
import { sharedCopies } from './sharedCopies';

/** The share sheet takes only local files, so the file is downloaded to the cache first. */
export async function shareFile({ uri, headers, name, type }: RemoteFile): Promise<void> {
  sharedCopies().create({ idempotent: true });
  const target = new File(sharedCopies(), name.replace(/[^\w.-]+/g, '-'));
  const copy = await File.downloadFileAsync(uri, target, { headers, idempotent: true });
  await shareAsync(copy.uri, { mimeType: type });
}
