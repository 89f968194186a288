import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import sharp from 'sharp';
import { once } from '../once.ts';
import type { WordPage } from '../page.ts';
import { Unreadable } from '../unreadable.ts';
import { heap, withMemory } from './pdf-memory.ts';
import { readTextLayer } from './pdf-text.ts';
import { toRaster, type Raster } from './raster.ts';

const MAX_PAGES = 50;
const PASSWORD_ERROR = 4;
const DOTS_PER_POINT = 200 / 72;
const MAX_RENDERED_PIXELS = 6_000_000;
const MAX_ATTACHMENT_BYTES = 10_000_000;
const WITH_ANNOTATIONS_AS_RGBA = 0x01 | 0x10;

export const loadPdfium = once(async () => {
  // Left to itself, the library would fetch its binary from a CDN.
  const path = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const pdfium = await init({ wasmBinary: new Uint8Array(await readFile(path)).buffer });
  pdfium.PDFiumExt_Init();
  return pdfium;
});

/** An open PDF. Pages count from 0. */
export interface Pdf {
  pageCount: number;
  text(index: number): WordPage;
  render(index: number): Promise<Raster>;
  attachments(): Uint8Array[];
}

function withPage<T>(pdfium: WrappedPdfiumModule, document: number, index: number, work: (page: number) => T): T {
  const page = pdfium.FPDF_LoadPage(document, index);
  if (!page) throw new Unreadable('damaged');
  try {
    return work(page);
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
}

export function render(pdfium: WrappedPdfiumModule, page: number): Promise<Raster> {
  const across = pdfium.FPDF_GetPageWidthF(page);
  const down = pdfium.FPDF_GetPageHeightF(page);
  const scale = Math.min(DOTS_PER_POINT, Math.sqrt(MAX_RENDERED_PIXELS / (across * down)));
  const width = Math.ceil(across * scale);
  const height = Math.ceil(down * scale);
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  if (!bitmap) throw new Unreadable('damaged');
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS_AS_RGBA);
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const pixels = heap(pdfium).slice(start, start + width * height * 4);
  pdfium.FPDFBitmap_Destroy(bitmap);
  return toRaster(sharp(pixels, { raw: { width, height, channels: 4 } }));
}

function readAttachment(pdfium: WrappedPdfiumModule, attachment: number): Uint8Array[] {
  return withMemory(pdfium, 4, (sizeAt) => {
    if (!pdfium.FPDFAttachment_GetFile(attachment, 0, 0, sizeAt)) return [];
    const size = new DataView(heap(pdfium).buffer).getUint32(sizeAt, true);
    if (size === 0 || size > MAX_ATTACHMENT_BYTES) return [];
    return withMemory(pdfium, size, (start) => {
      pdfium.FPDFAttachment_GetFile(attachment, start, size, sizeAt);
      return [heap(pdfium).slice(start, start + size)];
    });
  });
}

/** Opens a PDF for as long as `work` runs. */
export async function withPdf<T>(bytes: Uint8Array, work: (pdf: Pdf) => Promise<T>): Promise<T> {
  const pdfium = await loadPdfium();
  const start = pdfium.pdfium.wasmExports.malloc(bytes.length);
  heap(pdfium).set(bytes, start);
  const document = pdfium.FPDF_LoadMemDocument(start, bytes.length, '');
  try {
    if (!document) {
      throw new Unreadable(pdfium.FPDF_GetLastError() === PASSWORD_ERROR ? 'encrypted' : 'damaged');
    }
    const pageCount = pdfium.FPDF_GetPageCount(document);
    if (pageCount < 1) throw new Unreadable('damaged');
    if (pageCount > MAX_PAGES) throw new Unreadable('too-many-pages');
    return await work({
      pageCount,
      text: (index) => withPage(pdfium, document, index, (page) => readTextLayer(pdfium, page)),
      render: (index) => withPage(pdfium, document, index, (page) => render(pdfium, page)),
      attachments: () =>
        Array.from({ length: pdfium.FPDFDoc_GetAttachmentCount(document) }, (_, index) =>
          readAttachment(pdfium, pdfium.FPDFDoc_GetAttachment(document, index)),
        ).flat(),
    });
  } finally {
    if (document) pdfium.FPDF_CloseDocument(document);
    pdfium.pdfium.wasmExports.free(start);
  }
}
