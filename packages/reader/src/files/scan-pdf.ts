import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { scanPicture, type ScanOptions } from '../ocr/scan-picture.ts';
import type { WordPage } from '../page.ts';
import type { Scan } from '../scan.ts';
import type { Pdf } from './pdf.ts';

/** How long one turn at the reader may go on taking up pages. It is ended by force at 18 seconds. */
const TURN_MS = 13_000;

/** Pages read by OCR, by file and page, so that the next turn at a long scan goes on where the last one stopped. */
const scannedPages = new LRUCache<string, Scan>({ max: 150 });

/** False for a scan with a stamped header, and for fonts whose codes map to no letters. */
function hasUsableText({ words }: WordPage): boolean {
  const legible = words.filter(({ text }) => /[a-z]{2}|\d/i.test(text) && !/\p{Co}|\uFFFD/u.test(text));
  return legible.length >= 12 && legible.length > words.length * 0.4;
}

const asPrinted = (page: WordPage): Scan => ({
  page,
  locate: ({ x, y, width, height }) => ({
    x: x / page.width,
    y: y / page.height,
    width: width / page.width,
    height: height / page.height,
  }),
});

interface Turn extends Pick<ScanOptions, 'focus'> {
  turnMs?: number;
  /** Whether these pages hold the whole document, so that the rest are terms or enclosures. */
  isComplete?: (pages: WordPage[]) => boolean;
}

/** The words of every page, or of as many as one turn allows, which is at least one. `unreadPages` counts from 1. */
export async function scanPdf(pdf: Pdf, bytes: Uint8Array, { turnMs = TURN_MS, isComplete, focus }: Turn) {
  const started = performance.now();
  const layers = Array.from({ length: pdf.pageCount }, (_, index) => pdf.text(index));
  const startsWithText = layers.slice(0, 1).every(hasUsableText);
  const file = createHash('sha256').update(bytes).digest('hex');
  const earlier = layers.map((_, index) => scannedPages.get(`${file}/${index}`));
  const scans = layers.map((layer, index) => earlier[index] ?? asPrinted(layer));
  // The last page comes second, since it most often holds the total.
  const rank = (index: number) => (index > 0 && index === layers.length - 1 ? 0.5 : index);
  const waiting = layers
    .flatMap((layer, index) => {
      const isShortTextPage = startsWithText && layer.words.length > 0;
      return earlier[index] || hasUsableText(layer) || isShortTextPage ? [] : [index];
    })
    .sort((a, b) => rank(a) - rank(b));

  let slowest = 0;
  for (const [done, index] of waiting.entries()) {
    const before = performance.now();
    if (index > 0 && isComplete?.(scans.map(({ page }) => page))) break;
    if (done > 0 && before - started + slowest > turnMs)
      return {
        scans,
        unreadPages: waiting
          .slice(done)
          .map((unread) => unread + 1)
          .sort((a, b) => a - b),
      };
    const scan = await scanPicture(await pdf.render(index), index === 0 ? { focus } : {});
    scans[index] = scan;
    scannedPages.set(`${file}/${index}`, scan);
    slowest = Math.max(slowest, performance.now() - before);
  }
  return { scans, unreadPages: [] };
}
