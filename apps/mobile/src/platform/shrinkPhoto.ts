import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from './localFile';

/** About 200 dots an inch on an A4 page: small print stays readable and the upload stays near 1 MB. */
const LONGEST_SIDE = 2400;
const JPEG_QUALITY = 0.88;

/** Re-encodes a photo as an upright JPEG, since pickers can hand over HEIC or a picture that is turned only by EXIF. */
export async function shrinkPhoto(photo: LocalFile): Promise<LocalFile> {
  // A decoded photo takes about 50 MB, and a run of pages must not wait for the garbage collector.
  const inMemory: { release(): void }[] = [];
  const held = <Part extends (typeof inMemory)[number]>(part: Part) => (inMemory.push(part), part);
  try {
    const draft = held(ImageManipulator.manipulate(photo.uri));
    let image = held(await draft.renderAsync());
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
      image = held(await draft.resize(size).renderAsync());
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, name: `${photo.name.replace(/\.\w+$/, '')}.jpg`, type: 'image/jpeg' };
  } catch {
    // The server decodes more formats than a device does, and says what is wrong with a damaged file.
    return photo;
  } finally {
    inMemory.forEach((part) => part.release());
  }
}
