import { foldText } from '@payables/domain';

/** Letters and digits only, with those that OCR confuses made one. */
export const skeleton = (text: string) =>
  foldText(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/0/g, 'o')
    .replace(/[1l]/g, 'i');

const pairsOf = (text: string) => new Set(Array.from(text.slice(1), (_, at) => text.slice(at, at + 2)));

/** From 0 to 1, by shared pairs of letters, so that word order and a misread letter matter little. */
export function likeness(first: string, second: string): number {
  const [a, b] = [skeleton(first), skeleton(second)];
  if (a === b) return a ? 1 : 0;
  const [ours, theirs] = [pairsOf(a), pairsOf(b)];
  const shared = [...ours].filter((pair) => theirs.has(pair)).length;
  return shared && (2 * shared) / (ours.size + theirs.size);
}
