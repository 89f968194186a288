import type { WordPage, Word } from '../../page.ts';
import type { Dice } from './dice.ts';

/** The words of a page as OCR reports a photo of it: tilted, without accents, and with its usual slips. */
export function photograph(page: WordPage, { between, chance }: Dice): WordPage {
  const slope = between(-6, 6) / 1000;
  const words: Word[] = [];
  for (const { text: printed, box } of page.words) {
    if (printed === '1' && chance(0.3)) continue;
    let text = printed.normalize('NFD').replace(/\p{M}|₹/gu, '');
    if (chance(0.3)) text = text.replace(/[€£]/, '');
    const misread = chance(0.02)
      ? text
          .replace(/O/, '0')
          .replace(/(?<=[a-z])l/, 'i')
          .replace(/^I/, 'l')
      : text;
    const clarity = misread !== text || chance(0.05) ? between(45, 90) / 100 : 0.99;
    const last = words.at(-1);
    const gap = last ? box.x - last.box.x - last.box.width : Infinity;
    if (last && gap > 0 && gap < box.height * 0.7 && /[a-z:.]$/i.test(last.text) && chance(0.08)) {
      last.text += misread;
      last.box.width += gap + box.width;
      last.clarity = Math.min(clarity, last.clarity ?? 1);
    } else if (misread) {
      words.push({ text: misread, clarity, box: { ...box, y: box.y + box.x * slope + between(-5, 5) / 10 } });
    }
  }
  return { ...page, words, source: 'ocr' };
}
