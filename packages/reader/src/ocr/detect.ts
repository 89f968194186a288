import { edit, toRaster, type Raster } from '../files/raster.ts';
import { runDetector } from './models.ts';
import type { Strip } from './strip.ts';

const INK_THRESHOLD = 0.25;
const MIN_MEAN_SCORE = 0.45;
/** The detector marks only the core of a line; this grows it back to the full line. */
const GROWTH = 1.6;
const MAX_ENLARGEMENT = 2;
/** Shorter runs than this, in thicknesses, say nothing about their own direction. */
const ELONGATED = 3.5;

interface Blob {
  xs: number[];
  ys: number[];
}

function findBlobs(scores: Float32Array, width: number): Blob[] {
  const blobs: Blob[] = [];
  const seen = new Uint8Array(scores.length);
  for (let start = 0; start < scores.length; start++) {
    if (seen[start] || (scores[start] ?? 0) < INK_THRESHOLD) continue;
    const members = [start];
    seen[start] = 1;
    let sum = 0;
    for (const at of members) {
      sum += scores[at] ?? 0;
      const column = at % width;
      for (const next of [column ? at - 1 : at, column < width - 1 ? at + 1 : at, at - width, at + width]) {
        if (seen[next] || (scores[next] ?? 0) < INK_THRESHOLD) continue;
        seen[next] = 1;
        members.push(next);
      }
    }
    if (members.length < 10 || sum / members.length < MIN_MEAN_SCORE) continue;
    blobs.push({
      xs: members.map((at) => (at % width) + 0.5),
      ys: members.map((at) => Math.floor(at / width) + 0.5),
    });
  }
  return blobs;
}

function mainAxis({ xs, ys }: Blob): number {
  const mean = (values: number[]) => values.reduce((a, b) => a + b) / values.length;
  const [centreX, centreY] = [mean(xs), mean(ys)];
  let spread = 0;
  let lean = 0;
  xs.forEach((x, index) => {
    const [dx, dy] = [x - centreX, (ys[index] ?? 0) - centreY];
    spread += dx * dx - dy * dy;
    lean += 2 * dx * dy;
  });
  return Math.atan2(lean, spread) / 2;
}

function fitStrip({ xs, ys }: Blob, angle: number): Strip {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  xs.forEach((x, index) => {
    const y = ys[index] ?? 0;
    const [along, down] = [x * cos + y * sin, y * cos - x * sin];
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, down);
    bottom = Math.max(bottom, down);
  });
  const [along, down] = [(left + right) / 2, (top + bottom) / 2];
  return {
    x: along * cos - down * sin,
    y: along * sin + down * cos,
    length: right - left + 1,
    thickness: bottom - top + 1,
    angle,
  };
}

/** The direction that most text runs in, up to half a turn. */
function commonAngle(strips: Strip[]): number {
  const mean = (some: Strip[]) =>
    Math.atan2(
      some.reduce((sum, strip) => sum + strip.length * Math.sin(2 * strip.angle), 0),
      some.reduce((sum, strip) => sum + strip.length * Math.cos(2 * strip.angle), 0),
    ) / 2;
  const rough = mean(strips);
  return mean(strips.filter((strip) => Math.abs(Math.sin(strip.angle - rough)) < 0.25));
}

/** Finds the runs of text, looking at a copy of the picture with about `pixels` pixels. */
export async function detectText(raster: Raster, pixels: number) {
  const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(pixels / (raster.width * raster.height)));
  const inBlocks = (size: number) => Math.max(1, Math.round((size * scale) / 32)) * 32;
  const [width, height] = [inBlocks(raster.width), inBlocks(raster.height)];
  const small = await toRaster(edit(raster).resize(width, height, { fit: 'fill' }));
  const plane = width * height;
  const data = new Float32Array(plane * 3);
  for (let at = 0; at < plane; at++) {
    for (let channel = 0; channel < 3; channel++) {
      data[(2 - channel) * plane + at] = ((small.data[at * 3 + channel] ?? 0) / 255 - 0.45) / 0.226;
    }
  }
  const { scores } = await runDetector({ data, width, height });
  const blobs = findBlobs(scores, width).map(({ xs, ys }) => {
    const blob = {
      xs: xs.map((x) => (x * raster.width) / width),
      ys: ys.map((y) => (y * raster.height) / height),
    };
    const own = fitStrip(blob, mainAxis(blob));
    return { blob, own, elongated: own.length > own.thickness * ELONGATED };
  });

  const angle = commonAngle(blobs.filter((found) => found.elongated).map((found) => found.own));
  const strips = blobs.flatMap(({ blob, own, elongated }) => {
    const offset = Math.atan(Math.tan(own.angle - angle));
    // Text across the grain is a margin note or a stamp.
    if (elongated && Math.abs(offset) > 0.5 && own.length > own.thickness * 6) return [];
    const follows = own.length > own.thickness * 6 && Math.abs(offset) <= 0.5;
    const core = fitStrip(blob, follows ? angle + offset : angle);
    const margin = (GROWTH * core.length * core.thickness) / (core.length + core.thickness);
    return [{ ...core, length: core.length + margin, thickness: core.thickness + margin }];
  });
  return { strips, angle };
}
