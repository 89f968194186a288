import { foldText } from '@payables/domain';

/** Letters and digits only, with those that OCR confuses made one. */
export const skeleton = (text: string) =>
  foldText(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/0/g, 'o')
    .replace(/[1l]/g, 'i');

const pairsOf = (text: string) => new Set(Array.from(text.slice(1), (_, at) => text.slice(at, at + 2)));

/** What `likeness` compares. Make it once for a text that is compared with many. */
export function outline(text: string) {
  const letters = skeleton(text);
  return { letters, pairs: pairsOf(letters) };
}
type Outline = ReturnType<typeof outline>;

/** From 0 to 1, by shared pairs of letters, so that word order and a misread letter matter little. */
export function overlap(ours: Outline, theirs: Outline): number {
  if (ours.letters === theirs.letters) return ours.letters ? 1 : 0;
  let shared = 0;
  for (const pair of ours.pairs) if (theirs.pairs.has(pair)) shared++;
  return shared && (2 * shared) / (ours.pairs.size + theirs.pairs.size);
}

export const likeness = (first: string, second: string) => overlap(outline(first), outline(second));
