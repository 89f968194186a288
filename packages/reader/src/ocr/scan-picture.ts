import { boxAround, cornersOf, type Point } from '../boxes.ts';
import { edit, toRaster, type Raster } from '../files/raster.ts';
import type { Outline, WordPage, Word } from '../page.ts';
import type { Scan } from '../scan.ts';
import { findDates, mayBeDate } from '../values/index.ts';
import { restoreCurrencySigns } from './currency-signs.ts';
import { detectText } from './detect.ts';
import { level, type Levelling } from './level.ts';
import { lookAgain } from './look-again.ts';
import { isUpsideDown, recognise, type TextRun } from './recognise.ts';
import { pointAlong } from './strip.ts';

/**
 * `pixels` is how many text is looked for in: a till roll has half the letters to a line that a page has.
 * A page's letters are also narrower than the recogniser's steps suit, and it drops some unless they are stretched.
 */
const PAPERS = { page: { pixels: 1_500_000, stretch: 1.25 }, tillRoll: { pixels: 1_100_000, stretch: 1 } };
const MOST_REREADS = 10;
const FAINT = 0.7;
const MIN_CONFIDENCE = 0.55;
/** A strip is taller than its letters, by the margin that the recogniser wants. */
const LETTER_HEIGHT = 0.8;

/** Turns a sideways or upside-down picture by quarters, since detection is best on level text. */
async function standUpright(picture: Raster, pixels: number) {
  const found = await detectText(picture, pixels);
  const reading = found.angle + ((await isUpsideDown(picture, found.strips)) ? Math.PI : 0);
  const quarters = (4 - Math.round(reading / (Math.PI / 2))) % 4;
  if (quarters === 0) return { raster: picture, quarters, ...found };
  const raster = await toRaster(edit(picture).rotate(quarters * 90));
  return { raster, quarters, ...(await detectText(raster, pixels)) };
}

function turnBack(share: Point, quarters: number): Point {
  return quarters === 0 ? share : turnBack({ x: share.y, y: 1 - share.x }, quarters - 1);
}

function wordsOf({ strip, tokens }: TextRun, { toPage }: Levelling): Word[] {
  const height = strip.thickness * LETTER_HEIGHT;
  const y = toPage(strip).y - height / 2;
  return tokens.map(({ text, from, to, clarity }) => {
    const x = toPage(pointAlong(strip, from)).x;
    return { text, clarity, box: { x, y, width: toPage(pointAlong(strip, to)).x - x, height } };
  });
}

export interface ScanOptions {
  paper?: keyof typeof PAPERS;
  /** Given a first reading of the page, the places that are worth reading again, in fractions of the page. */
  focus?: (page: WordPage) => Outline[];
}

/** The runs in the given places, faint figures, and what may be a date that a dropped digit hid from the first reading. */
function worthRereading(
  runs: TextRun[],
  places: Outline[],
  { width, height }: Raster,
  levelling: Levelling,
): TextRun[] {
  const isInFocus = (run: TextRun) =>
    wordsOf(run, levelling).some(({ box }) => {
      const [x, y] = [(box.x + box.width / 2) / width, (box.y + box.height / 2) / height];
      return places.some((at) => x > at.x && x < at.x + at.width && y > at.y && y < at.y + at.height);
    });
  const isBrokenDate = ({ tokens }: TextRun) => {
    const text = tokens.map((token) => token.text).join(' ');
    return tokens.length <= 6 && mayBeDate(text) && findDates(text).length === 0;
  };
  const isFaintFigure = ({ tokens }: TextRun) =>
    tokens.length <= 3 && tokens.some(({ text, clarity }) => clarity < FAINT && /\d\W?\d/.test(text));
  const chosen = [runs.filter(isInFocus), runs.filter(isBrokenDate).slice(0, 3), runs.filter(isFaintFigure).slice(-3)];
  return [...new Set(chosen.flat())].slice(0, MOST_REREADS);
}

export async function scanPicture(picture: Raster, { paper = 'page', focus }: ScanOptions = {}): Promise<Scan> {
  const { pixels, stretch } = PAPERS[paper];
  const { raster, quarters, strips, angle } = await standUpright(picture, pixels);
  const runs: TextRun[] = [];
  for (const strip of strips) {
    const run = await recognise(raster, { ...strip, stretch });
    if (run.confidence >= MIN_CONFIDENCE) runs.push(run);
  }
  const { width, height } = raster;
  const levelling = level(
    raster,
    runs.map((run) => run.strip),
    angle,
  );
  const pageOf = (read: TextRun[]): WordPage => ({
    width,
    height,
    words: read.flatMap((run) => wordsOf(run, levelling)),
    source: 'ocr',
  });
  for (const run of focus ? worthRereading(runs, focus(pageOf(runs)), raster, levelling) : [])
    runs[runs.indexOf(run)] = await lookAgain(raster, run);
  return {
    page: pageOf(await restoreCurrencySigns(raster, runs)),
    quarters,
    locate: (box) =>
      boxAround(
        cornersOf(box)
          .map(levelling.toPicture)
          .map(({ x, y }) => turnBack({ x: x / width, y: y / height }, quarters)),
      ),
  };
}
