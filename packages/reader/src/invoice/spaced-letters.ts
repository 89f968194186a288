import { joinBoxes } from '../boxes.ts';
import type { Word } from '../page.ts';

const FEWEST_LETTERS = 3;

const gapBetween = ({ box }: Word, next: Word) => next.box.x - box.x - box.width;

const joined = (first: Word, second: Word): Word => ({
  text: first.text + second.text,
  box: joinBoxes([first.box, second.box]),
  clarity: first.clarity && Math.min(first.clarity, second.clarity ?? 1),
});

/** Makes words again of a phrase that came apart: "D U E  D A T E", or a reference at its underscores. */
export function closeUp(phrase: Word[]): Word[] {
  const isSingle = (word?: Word) => word?.text.length === 1;
  const gaps = phrase
    .flatMap((word, at) => {
      const next = phrase[at + 1];
      return next && isSingle(word) && isSingle(next) && /\p{L}/u.test(word.text) ? [gapBetween(word, next)] : [];
    })
    .sort((a, b) => a - b);
  const isSpaced = gaps.length >= FEWEST_LETTERS - 1 && phrase.filter(isSingle).length * 2 > phrase.length;
  const spacing = isSpaced ? 1.5 * (gaps[gaps.length >> 1] ?? 0) : -Infinity;

  const words: Word[] = [];
  for (const word of phrase) {
    const last = words.at(-1);
    const belongs =
      last && (gapBetween(last, word) <= spacing || /\w(?:_ | _)[a-z\d]/i.test(`${last.text} ${word.text}`));
    if (belongs) words[words.length - 1] = joined(last, word);
    else words.push(word);
  }
  return words;
}
