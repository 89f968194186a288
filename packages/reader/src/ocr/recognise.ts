import type { Raster } from '../files/raster.ts';
import { loadAlphabet, runOrienter, runRecogniser } from './models.ts';
import { cutStrip, naturalWidth, type Strip } from './strip.ts';

/** The model was trained on Chinese and is shy of spaces, so a faint one counts. */
const SPACE_THRESHOLD = 0.03;

/** A word and the share of its strip's length at which it starts and ends. */
export interface Token {
  text: string;
  from: number;
  to: number;
}

export interface TextRun {
  strip: Strip;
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
      mended[mended.length - 1] = { text: last.text + token.text, from: last.from, to: token.to };
    } else {
      mended.push(token);
    }
  }
  return mended;
}

export async function recognise(raster: Raster, strip: Strip): Promise<TextRun> {
  const alphabet = await loadAlphabet();
  const { scores, shape } = await runRecogniser(cutStrip(raster, strip));
  const [, steps = 0, classes = 0] = shape;
  const tokens: Token[] = [];
  let token: Token | undefined;
  let previous = '';
  let [letters, certainty] = [0, 0];

  for (let step = 0; step < steps; step++) {
    const row = scores.subarray(step * classes, (step + 1) * classes);
    const space = row[classes - 1] ?? 0;
    let [letter, best] = ['', Math.max(row[0] ?? 0, space)];
    for (const entry of alphabet) {
      const score = row[entry.index] ?? 0;
      if (score > best) [letter, best] = [entry.letter, score];
    }
    if (letter && letter !== previous) {
      if (!token) tokens.push((token = { text: '', from: Math.max(0, step - 0.7) / steps, to: 0 }));
      token.text += letter;
      token.to = Math.min(steps, step + 1.9) / steps;
      letters += 1;
      certainty += best;
    } else if (!letter && space > SPACE_THRESHOLD) {
      token = undefined;
    }
    previous = letter;
  }
  return { strip, tokens: mendAmounts(tokens), confidence: letters ? certainty / letters : 0 };
}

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
