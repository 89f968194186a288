import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from './localFile';
import { shrinkPhoto } from './shrinkPhoto';

export type { LocalFile };

const DOCUMENT_TYPES = ['application/pdf', 'application/xml', 'text/xml'];

/** Photos from the library in the order chosen, at full size. Empty when the user cancels. A `limit` of 0 is none. */
export async function pickUnscaledPhotos(limit = 0): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit !== 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    type: mimeType ?? 'image/jpeg',
  }));
}

/** The same, ready to upload. */
export async function pickPhotos({ limit = 1 }: { limit?: number } = {}): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  // One at a time: a decoded photo takes about 50 MB.
  for (const photo of await pickUnscaledPhotos(limit)) photos.push(await shrinkPhoto(photo));
  return photos;
}

/** PDFs or e-invoice XML from the device's files. Empty when the user cancels. */
export async function pickDocuments({ multiple = false, type = DOCUMENT_TYPES } = {}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, type: mimeType || 'application/octet-stream' }));
}

/** Any number of documents and scans, as they are. */
export const pickInvoiceFiles = () => pickDocuments({ multiple: true, type: [...DOCUMENT_TYPES, 'image/*'] });

/** One file of any type, since banks name their reports as they please. Undefined when the user cancels. */
export async function pickAnyFile(): Promise<LocalFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0];
  return file && { uri: file.uri, name: file.name, type: file.mimeType || 'application/octet-stream' };
}
