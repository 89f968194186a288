import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

/** PDFium's memory. Ask again after every call into it, since growing replaces the array. */
export const heap = ({ pdfium }: WrappedPdfiumModule): Uint8Array =>
  (pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;

export function withMemory<T>({ pdfium }: WrappedPdfiumModule, size: number, work: (start: number) => T): T {
  const start = pdfium.wasmExports.malloc(size);
  try {
    return work(start);
  } finally {
    pdfium.wasmExports.free(start);
  }
}
