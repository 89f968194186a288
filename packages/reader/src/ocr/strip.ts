import type { Point } from '../boxes.ts';
import type { Raster } from '../files/raster.ts';
import type { Planes } from './models.ts';

/** A run of text on a picture: a rectangle round its centre, turned by `angle` radians. */
export interface Strip extends Point {
  length: number;
  thickness: number;
  angle: number;
  /** How much wider than printed its letters are shown to the recogniser. */
  stretch?: number;
}

export const STRIP_HEIGHT = 48;

export const pointAlong = (strip: Strip, share: number): Point => ({
  x: strip.x + Math.cos(strip.angle) * (share - 0.5) * strip.length,
  y: strip.y + Math.sin(strip.angle) * (share - 0.5) * strip.length,
});

export const naturalWidth = ({ length, thickness }: Strip) =>
  Math.min(3200, Math.max(16, Math.round((STRIP_HEIGHT * length) / thickness)));

/** Cuts a strip out of the picture and lays it level. */
export function cutStrip(raster: Raster, strip: Strip, width = naturalWidth(strip)): Planes {
  const plane = width * STRIP_HEIGHT;
  const data = new Float32Array(plane * 3);
  const [cos, sin] = [Math.cos(strip.angle), Math.sin(strip.angle)];
  const pixels = raster.data;
  const stride = raster.width * 3;
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    const down = ((row + 0.5) / STRIP_HEIGHT - 0.5) * strip.thickness;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * strip.length;
      const x = Math.max(0, Math.min(raster.width - 1.001, strip.x + along * cos - down * sin - 0.5));
      const y = Math.max(0, Math.min(raster.height - 1.001, strip.y + along * sin + down * cos - 0.5));
      const right = x - Math.floor(x);
      const below = y - Math.floor(y);
      for (let channel = 0; channel < 3; channel++) {
        const at = Math.floor(y) * stride + Math.floor(x) * 3 + channel;
        const upper = (pixels[at] ?? 0) * (1 - right) + (pixels[at + 3] ?? 0) * right;
        const lower = (pixels[at + stride] ?? 0) * (1 - right) + (pixels[at + stride + 3] ?? 0) * right;
        data[(2 - channel) * plane + row * width + column] = (upper * (1 - below) + lower * below) / 127.5 - 1;
      }
    }
  }
  return { data, width, height: STRIP_HEIGHT };
}
