import sharp, { type Sharp } from 'sharp';
import { Unreadable } from '../unreadable.ts';

/** Pixels row by row, three bytes each: red, green, blue. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
}

const MAX_PIXELS = 60_000_000;
/** Print is no easier to read above this, and every later step is slower. */
const WORKING_PIXELS = 8_000_000;

sharp.cache(false);
sharp.concurrency(2);

export const edit = ({ data, width, height }: Raster): Sharp => sharp(data, { raw: { width, height, channels: 3 } });

export async function toRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export const toJpeg = (raster: Raster): Promise<Buffer> =>
  edit(raster).resize({ width: 1800, withoutEnlargement: true }).jpeg({ quality: 85 }).toBuffer();

/** Enough for a gallery tile on a dense screen. */
const THUMBNAIL_SIDE = 400;

export const toThumbnail = (raster: Raster): Promise<Buffer> =>
  edit(raster).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { position: 'top' }).jpeg({ quality: 70 }).toBuffer();

async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** The picture as a viewer shows it, with the camera's orientation applied. */
export async function decodePicture(bytes: Uint8Array): Promise<Raster> {
  try {
    const file = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
    const { autoOrient: size, compression } = await file.metadata();
    const pixels = size.width * size.height;
    if (pixels > MAX_PIXELS) throw new Unreadable('too-many-pixels');
    const image = compression === 'hevc' ? await openHeic(bytes) : file.autoOrient();
    if (pixels <= WORKING_PIXELS) return await toRaster(image);
    const width = Math.round(size.width * Math.sqrt(WORKING_PIXELS / pixels));
    return await toRaster(image.resize({ width }));
  } catch (cause) {
    throw cause instanceof Unreadable ? cause : new Unreadable('damaged', { cause });
  }
}
