import { readFile } from 'node:fs/promises';
import { init } from '@embedpdf/pdfium';

/** The words of a PDF, as a viewer finds them, with a form feed between its pages. */
export async function pdfText(bytes) {
  const pdf = await init({ wasmBinary: await readFile(new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm'))) });
  pdf.PDFiumExt_Init();
  const at = pdf.pdfium.wasmExports.malloc(bytes.length);
  pdf.pdfium.HEAPU8.set(bytes, at);
  const document = pdf.FPDF_LoadMemDocument(at, bytes.length, '');
  const pages = Array.from({ length: pdf.FPDF_GetPageCount(document) }, (_, page) => {
    const text = pdf.FPDFText_LoadPage(pdf.FPDF_LoadPage(document, page));
    const codes = Array.from({ length: pdf.FPDFText_CountChars(text) }, (_, index) =>
      pdf.FPDFText_GetUnicode(text, index),
    );
    return String.fromCodePoint(...codes);
  });
  return pages.join('\f');
}
