import { fileTypeFromBuffer } from 'file-type';
import { scanPicture, type ScanOptions } from '../ocr/scan-picture.ts';
import type { Scan } from '../scan.ts';
import { Unreadable } from '../unreadable.ts';
import { withPdf } from './pdf.ts';
import { decodePicture } from './raster.ts';
import { scanPdf } from './scan-pdf.ts';

export async function formatOf(bytes: Uint8Array): Promise<'pdf' | 'picture' | 'xml'> {
  const head = new TextDecoder().decode(bytes.subarray(0, 1024));
  if (/^\s*</.test(head)) return 'xml';
  const type = await fileTypeFromBuffer(bytes);
  if (type?.mime.startsWith('image/')) return 'picture';
  if (type?.ext === 'xml') return 'xml';
  if (head.includes('%PDF-')) return 'pdf';
  throw new Unreadable('unsupported');
}

/** The words of a PDF or a picture: from the text layer where there is one, else by OCR. */
export async function scanFile(bytes: Uint8Array, options: ScanOptions): Promise<Scan[]> {
  const format = await formatOf(bytes);
  if (format === 'xml') throw new Unreadable('unsupported');
  if (format === 'picture') return [await scanPicture(await decodePicture(bytes), options)];
  return withPdf(bytes, async (pdf) => (await scanPdf(pdf, bytes, { focus: options.focus })).scans);
}
