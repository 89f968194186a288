import { Image } from 'expo-image';

/** Documents that were looked at stay on a phone's disk, which is what shows them offline. */
export async function clearPictureCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
