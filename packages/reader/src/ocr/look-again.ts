import { edit, toRaster, type Raster } from '../files/raster.ts';
import { readLetters, toRun, type Letter, type TextRun } from './recognise.ts';
import type { Strip } from './strip.ts';
import { vote } from './vote.ts';

const CERTAIN = 0.9;

const resized = (strip: Strip, thickness: number): Strip => ({
  ...strip,
  length: strip.length + strip.thickness / 2,
  thickness: strip.thickness * thickness,
});

const printed = (letters: Letter[]) => letters.filter(({ text }) => text !== ' ');
const spell = (letters: Letter[]) => printed(letters).reduce((word, { text }) => word + text, '');

/** The surroundings of a strip, blurred so that the dots of a till's print join up, and the strip's place in them. */
async function softened(raster: Raster, strip: Strip): Promise<[Raster, Strip]> {
  const across = strip.length / 2 + strip.thickness;
  const down = Math.abs(Math.sin(strip.angle)) * across + strip.thickness;
  const [left, top] = [Math.max(0, Math.floor(strip.x - across)), Math.max(0, Math.floor(strip.y - down))];
  const width = Math.min(raster.width - left, Math.ceil(2 * across));
  const height = Math.min(raster.height - top, Math.ceil(2 * down));
  const crop = edit(raster).extract({ left, top, width, height });
  const soft = await toRaster(crop.blur(Math.max(0.5, strip.thickness / 36)).normalise());
  return [soft, { ...strip, x: strip.x - left, y: strip.y - top }];
}

/** The recogniser's slips depend on how a strip is cut, so one that matters is cut in several ways and put to a vote. */
export async function lookAgain(raster: Raster, run: TextRun): Promise<TextRun> {
  const { strip, letters } = run;
  const close = await readLetters(raster, resized(strip, 0.82));
  const isAgreed = spell(close) === spell(letters) && printed(letters).every(({ certainty }) => certainty > CERTAIN);
  if (isAgreed) return run;
  const loose = await readLetters(raster, resized(strip, 1.3));
  const soft = await readLetters(...(await softened(raster, resized(strip, 1))));
  return toRun(strip, vote([letters, close, loose, soft]));
}
