import type { LocalFile } from './localFile';

const LONGEST_SIDE = 2400;
const JPEG_QUALITY = 0.88;
const SMALL_ENOUGH_BYTES = 1_000_000;

/** Scales a large photo down. A small scan or screenshot goes up untouched, since JPEG would blur its print. */
export async function shrinkPhoto(photo: LocalFile): Promise<LocalFile> {
  try {
    const original = await (await fetch(photo.uri)).blob();
    if (original.size <= SMALL_ENOUGH_BYTES) return photo;

    const bitmap = await createImageBitmap(original);
    const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
    const pen = canvas.getContext('2d');
    if (!pen) return photo;
    // JPEG has no transparency, and would turn a transparent page black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), name: `${photo.name.replace(/\.\w+$/, '')}.jpg`, type: 'image/jpeg' };
  } catch {
    // The server decodes more formats than a browser does, and says what is wrong with a damaged file.
    return photo;
  }
}
