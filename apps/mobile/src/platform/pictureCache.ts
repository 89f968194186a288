import { Image } from 'expo-image';
import { sharedCopies } from './sharedCopies';

/** Documents that were looked at or shared stay on a phone's disk, which is also what shows them offline. */
export async function clearPictureCache(): Promise<void> {
  if (sharedCopies().exists) sharedCopies().delete();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
