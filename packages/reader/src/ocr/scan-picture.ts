import { boxAround, cornersOf, type Point } from '../boxes.ts';
import { edit, toRaster, type Raster } from '../files/raster.ts';
import type { Word } from '../page.ts';
import type { Scan } from '../scan.ts';
import { restoreCurrencySigns } from './currency-signs.ts';
import { detectText } from './detect.ts';
import { level, type Levelling } from './level.ts';
import { isUpsideDown, recognise, type TextRun } from './recognise.ts';
import { pointAlong } from './strip.ts';

const DETECTION_PIXELS = 1_500_000;
const MIN_CONFIDENCE = 0.55;
/** A strip is taller than its letters, by the margin that the recogniser wants. */
const LETTER_HEIGHT = 0.8;

/** Turns a sideways or upside-down picture by quarters, since detection is best on level text. */
async function standUpright(picture: Raster) {
  const found = await detectText(picture, DETECTION_PIXELS);
  const reading = found.angle + ((await isUpsideDown(picture, found.strips)) ? Math.PI : 0);
  const quarters = (4 - Math.round(reading / (Math.PI / 2))) % 4;
  if (quarters === 0) return { raster: picture, quarters, ...found };
  const raster = await toRaster(edit(picture).rotate(quarters * 90));
  return { raster, quarters, ...(await detectText(raster, DETECTION_PIXELS)) };
}

function turnBack(share: Point, quarters: number): Point {
  return quarters === 0 ? share : turnBack({ x: share.y, y: 1 - share.x }, quarters - 1);
}

function wordsOf({ strip, tokens }: TextRun, { toPage }: Levelling): Word[] {
  const height = strip.thickness * LETTER_HEIGHT;
  const y = toPage(strip).y - height / 2;
  return tokens.map(({ text, from, to }) => {
    const x = toPage(pointAlong(strip, from)).x;
    return { text, box: { x, y, width: toPage(pointAlong(strip, to)).x - x, height } };
  });
}

export async function scanPicture(picture: Raster): Promise<Scan> {
  const { raster, quarters, strips, angle } = await standUpright(picture);
  const runs: TextRun[] = [];
  for (const strip of strips) {
    const run = await recognise(raster, strip);
    if (run.confidence >= MIN_CONFIDENCE) runs.push(run);
  }
  const { width, height } = raster;
  const levelling = level(
    raster,
    runs.map((run) => run.strip),
    angle,
  );
  const words = (await restoreCurrencySigns(raster, runs)).flatMap((run) => wordsOf(run, levelling));
  return {
    page: { width, height, words, source: 'ocr' },
    locate: (box) =>
      boxAround(
        cornersOf(box)
          .map(levelling.toPicture)
          .map(({ x, y }) => turnBack({ x: x / width, y: y / height }, quarters)),
      ),
  };
}
