import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from './localFile';
import { shrinkPhoto } from './shrinkPhoto';

export type { LocalFile };

const DOCUMENT_TYPES = ['application/pdf', 'application/xml', 'text/xml'];

/** Photos from the library in the order chosen, ready to upload. Empty when the user cancels. */
export async function pickPhotos({ limit = 1 }: { limit?: number } = {}): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const photos: LocalFile[] = [];
  // One at a time: a decoded photo takes about 50 MB.
  for (const { uri, fileName, mimeType } of assets ?? []) {
    photos.push(await shrinkPhoto({ uri, name: fileName ?? 'photo.jpg', type: mimeType ?? 'image/jpeg' }));
  }
  return photos;
}

/** PDFs or e-invoice XML from the device's files. Empty when the user cancels. */
export async function pickDocuments({ multiple = false }: { multiple?: boolean } = {}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, type: mimeType || 'application/octet-stream' }));
}

/** One file of any type, since banks name their reports as they please. Undefined when the user cancels. */
export async function pickAnyFile(): Promise<LocalFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0];
  return file && { uri: file.uri, name: file.name, type: file.mimeType || 'application/octet-stream' };
}
