import type { Raster } from '../files/raster.ts';
import { loadAlphabet, runOrienter, runRecogniser } from './models.ts';
import { cutStrip, naturalWidth, type Strip } from './strip.ts';

/** The model was trained on Chinese and is shy of spaces, so a faint one counts. */
const SPACE_THRESHOLD = 0.03;
/** In blurred print it sees nothing sooner than a wrong letter, so a letter counts from this share of that score. */
const LETTER_THRESHOLD = 0.25;

/** A word and the share of its strip's length at which it starts and ends. */
export interface Token {
  text: string;
  from: number;
  to: number;
  clarity: number;
}

/** A letter or a space, and where it starts and ends in pixels from the middle of its strip. */
export interface Letter {
  text: string;
  certainty: number;
  from: number;
  to: number;
}

export interface TextRun {
  strip: Strip;
  letters: Letter[];
  tokens: Token[];
  confidence: number;
}

/** In a till's even type the decimal mark stands so far from its digits that it reads as a space. */
function mendAmounts(tokens: Token[]): Token[] {
  const mended: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    const last = mended.at(-1);
    const endsFigure = !/[a-z]{3}/.test(tokens[index + 1]?.text ?? '');
    if (
      last &&
      endsFigure &&
      /\d(?:[.,] | [.,])\d\d[^\d.,/:-]?$/.test(`${last.text} ${token.text}`) &&
      token.text.length <= 4
    ) {
      mended[mended.length - 1] = {
        ...last,
        text: last.text + token.text,
        to: token.to,
        clarity: Math.min(last.clarity, token.clarity),
      };
    } else {
      mended.push(token);
    }
  }
  return mended;
}

/** The letters and spaces of a strip. */
export async function readLetters(raster: Raster, strip: Strip): Promise<Letter[]> {
  const alphabet = await loadAlphabet();
  const { scores, shape } = await runRecogniser(
    cutStrip(raster, strip, Math.round(naturalWidth(strip) * (strip.stretch ?? 1))),
  );
  const [, steps = 0, classes = 0] = shape;
  const letters: Letter[] = [];
  const along = (step: number) => (Math.min(steps, Math.max(0, step)) / steps - 0.5) * strip.length;
  let previous = '';

  for (let step = 0; step < steps; step++) {
    const row = scores.subarray(step * classes, (step + 1) * classes);
    const space = row[classes - 1] ?? 0;
    const nothing = row[0] ?? 0;
    let [text, certainty] = ['', Math.max(nothing * LETTER_THRESHOLD, space)];
    for (const entry of alphabet) {
      const score = row[entry.index] ?? 0;
      if (score > certainty) [text, certainty] = [entry.letter, score];
    }
    const last = letters.at(-1);
    // Only a gap parts the two letters of "ll" or "00", so the echo of a letter must not fill it.
    if (certainty < nothing && text === last?.text) text = '';
    const place = { from: along(step - 0.7), to: along(step + 1.9) };
    // A letter that spans two steps is as certain as the better of them.
    if (text && text === previous && last) last.certainty = Math.max(last.certainty, certainty);
    else if (text) letters.push({ text, certainty, ...place });
    else if (space > SPACE_THRESHOLD && last && last.text !== ' ')
      letters.push({ text: ' ', certainty: 0.5, ...place });
    previous = text;
  }
  return letters;
}

export function toRun(strip: Strip, letters: Letter[]): TextRun {
  const tokens: Token[] = [];
  let token: Token | undefined;
  for (const { text, certainty, from, to } of letters) {
    if (text === ' ') {
      token = undefined;
      continue;
    }
    if (!token) tokens.push((token = { text: '', from: from / strip.length + 0.5, to: 0, clarity: 1 }));
    token.text += text;
    token.to = to / strip.length + 0.5;
    if (/[a-z\d]/i.test(text)) token.clarity = Math.min(token.clarity, certainty);
  }
  const printed = letters.filter(({ text }) => text !== ' ');
  const confidence = printed.reduce((sum, { certainty }) => sum + certainty / printed.length, 0);
  return { strip, letters, tokens: mendAmounts(tokens), confidence };
}

export const recognise = async (raster: Raster, strip: Strip) => toRun(strip, await readLetters(raster, strip));

/** Asks the orientation model about the longest lines, then lets the recogniser settle a doubt. */
export async function isUpsideDown(raster: Raster, strips: Strip[]): Promise<boolean> {
  const longest = strips.toSorted((a, b) => naturalWidth(b) - naturalWidth(a)).slice(0, 9);
  const samples = longest.map((strip) => ({
    ...strip,
    length: Math.min(strip.length, strip.thickness * 6),
  }));
  let votes = 0;
  for (const sample of samples) {
    votes += (await runOrienter(cutStrip(raster, sample, 192))).scores[1] ?? 0;
  }
  if (votes <= samples.length * 0.2) return false;
  let lead = 0;
  for (const sample of samples.slice(0, 5)) {
    const turned = await recognise(raster, { ...sample, angle: sample.angle + Math.PI });
    lead += turned.confidence - (await recognise(raster, sample)).confidence;
  }
  return lead > 0;
}
