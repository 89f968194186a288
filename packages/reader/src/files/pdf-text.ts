import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { boxAround, joinBoxes, type Point } from '../boxes.ts';
import type { Outline, WordPage, Word } from '../page.ts';
import { heap, withMemory } from './pdf-memory.ts';

/** PDFium gives device positions as whole numbers, so they are asked for in hundredths. */
const PRECISION = 100;

function continues(word: Outline, letter: Outline): boolean {
  const size = Math.max(word.height, letter.height);
  const gap = letter.x - (word.x + word.width);
  const drift = Math.abs(word.y + word.height / 2 - letter.y - letter.height / 2);
  // The letters of a ligature all have its box, however wide that is.
  return drift < size * 0.4 && gap < size * 0.3 && gap > -Math.max(size, letter.width + 0.1);
}

/** Bold is sometimes made by printing a word twice. */
const repeats = (a: Word, b: Word) =>
  a.text === b.text && Math.abs(a.box.x - b.box.x) < 1 && Math.abs(a.box.y - b.box.y) < 1;

/** The words of a page's text layer, in points, as the page is displayed. */
export function readTextLayer(pdfium: WrappedPdfiumModule, page: number): WordPage {
  const width = pdfium.FPDF_GetPageWidthF(page);
  const height = pdfium.FPDF_GetPageHeightF(page);
  const [across, down] = [Math.round(width * PRECISION), Math.round(height * PRECISION)];
  const layer = pdfium.FPDFText_LoadPage(page);
  const words: Word[] = [];

  withMemory(pdfium, 24, (at) => {
    const memory = () => new DataView(heap(pdfium).buffer, at, 24);
    const displayed = (offset: number): Point => {
      const [x, y] = [memory().getFloat32(offset, true), memory().getFloat32(offset + 4, true)];
      pdfium.FPDF_PageToDevice(page, 0, 0, across, down, 0, x, y, at + 16, at + 20);
      return {
        x: memory().getInt32(16, true) / PRECISION,
        y: memory().getInt32(20, true) / PRECISION,
      };
    };

    let word: Word | undefined;
    const count = pdfium.FPDFText_CountChars(layer);
    for (let index = 0; index < count; index++) {
      const code = pdfium.FPDFText_GetUnicode(layer, index);
      const text = pdfium.FPDFText_IsHyphen(layer, index) === 1 ? '-' : String.fromCharCode(code);
      if (/[\s\p{Cc}]/u.test(text) || !pdfium.FPDFText_GetLooseCharBox(layer, index, at)) {
        word = undefined;
        continue;
      }
      const box = boxAround([displayed(0), displayed(8)]);
      if (word && continues(word.box, box)) {
        word.text += text;
        word.box = joinBoxes([word.box, box]);
      } else {
        word = { text, box };
        words.push(word);
      }
    }
  });
  pdfium.FPDFText_ClosePage(layer);

  const printed = words
    .filter((word, index) => !words.slice(Math.max(0, index - 20), index).some((earlier) => repeats(earlier, word)))
    .map(({ text, box }) => ({ text: text.normalize('NFKC'), box }));
  return { width, height, words: printed, source: 'text' };
}
