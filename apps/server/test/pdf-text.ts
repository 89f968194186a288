import { readFile } from 'node:fs/promises';
import { init } from '@embedpdf/pdfium';

/** The words on a PDF's first page, as a viewer finds them. */
export async function pdfText(bytes) {
  const pdf = await init({ wasmBinary: await readFile(new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm'))) });
  pdf.PDFiumExt_Init();
  const at = pdf.pdfium.wasmExports.malloc(bytes.length);
  pdf.pdfium.HEAPU8.set(bytes, at);
  const text = pdf.FPDFText_LoadPage(pdf.FPDF_LoadPage(pdf.FPDF_LoadMemDocument(at, bytes.length, ''), 0));
  const codes = Array.from({ length: pdf.FPDFText_CountChars(text) }, (_, index) =>
    pdf.FPDFText_GetUnicode(text, index),
  );
  return String.fromCodePoint(...codes);
}
