import { fileTypeFromBuffer } from 'file-type';
import { scanPicture } from '../ocr/scan-picture.ts';
import type { Page } from '../page.ts';
import type { Scan } from '../scan.ts';
import { Unreadable } from '../unreadable.ts';
import { withPdf, type Pdf } from './pdf.ts';
import { decodePicture } from './raster.ts';

/** OCR takes seconds a page, so a long scan is read at its start and its end, where totals are. */
const LEADING_OCR_PAGES = 3;

export async function formatOf(bytes: Uint8Array): Promise<'pdf' | 'picture' | 'xml'> {
  const head = new TextDecoder().decode(bytes.subarray(0, 1024));
  if (/^\s*</.test(head)) return 'xml';
  const type = await fileTypeFromBuffer(bytes);
  if (type?.mime.startsWith('image/')) return 'picture';
  if (type?.ext === 'xml') return 'xml';
  if (head.includes('%PDF-')) return 'pdf';
  throw new Unreadable('unsupported');
}

/** False for a scan with a stamped header, and for fonts whose codes map to no letters. */
function hasUsableText({ words }: Page): boolean {
  const legible = words.filter(({ text }) => /[a-z]{2}|\d/i.test(text) && !/\p{Co}|\uFFFD/u.test(text));
  return legible.length >= 12 && legible.length > words.length * 0.4;
}

const asPrinted = (page: Page): Scan => ({
  page,
  locate: ({ x, y, width, height }) => ({
    x: x / page.width,
    y: y / page.height,
    width: width / page.width,
    height: height / page.height,
  }),
});

export async function scanPdf(pdf: Pdf): Promise<Scan[]> {
  const layers = Array.from({ length: pdf.pageCount }, (_, index) => pdf.text(index));
  const startsWithText = layers.slice(0, 1).every(hasUsableText);
  const scans: Scan[] = [];
  for (const [index, layer] of layers.entries()) {
    const inReach = index < LEADING_OCR_PAGES || index === layers.length - 1;
    const isShortTextPage = startsWithText && layer.words.length > 0;
    const needsOcr = inReach && !hasUsableText(layer) && !isShortTextPage;
    scans.push(needsOcr ? await scanPicture(await pdf.render(index)) : asPrinted(layer));
  }
  return scans;
}

/** The words of a PDF or a picture: from the text layer where there is one, else by OCR. */
export async function scanFile(bytes: Uint8Array): Promise<Scan[]> {
  const format = await formatOf(bytes);
  if (format === 'xml') throw new Unreadable('unsupported');
  return format === 'pdf' ? withPdf(bytes, scanPdf) : [await scanPicture(await decodePicture(bytes))];
}
