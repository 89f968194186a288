import { heap, withMemory } from './pdf-memory.ts';
import { loadPdfium, render } from './pdf.ts';
import type { Raster } from './raster.ts';

const A4 = { width: 595, height: 842 };

/** A piece of text, placed in points from the top left corner to its baseline. */
export interface Label {
  text: string;
  x: number;
  y: number;
  size?: number;
  bold?: boolean;
  alignRight?: boolean;
}

/** Draws an A4 page with PDFium's own fonts, since a server may have none installed. */
export async function typeset(labels: Label[]): Promise<Raster> {
  const pdfium = await loadPdfium();
  const document = pdfium.FPDF_CreateNewDocument();
  const page = pdfium.FPDFPage_New(document, 0, A4.width, A4.height);
  try {
    for (const { text, x, y, size = 11, bold, alignRight } of labels.filter((label) => label.text)) {
      const object = pdfium.FPDFPageObj_NewTextObj(document, bold ? 'Helvetica-Bold' : 'Helvetica', size);
      const letters = Buffer.from(`${text}\0`, 'utf16le');
      withMemory(pdfium, letters.length, (at) => {
        heap(pdfium).set(letters, at);
        pdfium.FPDFText_SetText(object, at);
      });
      const width = withMemory(pdfium, 16, (at) => {
        pdfium.FPDFPageObj_GetBounds(object, at, at + 4, at + 8, at + 12);
        return new DataView(heap(pdfium).buffer).getFloat32(at + 8, true);
      });
      pdfium.FPDFPageObj_Transform(object, 1, 0, 0, 1, alignRight ? x - width : x, A4.height - y);
      pdfium.FPDFPage_InsertObject(page, object);
    }
    return await render(pdfium, page);
  } finally {
    pdfium.FPDF_ClosePage(page);
    pdfium.FPDF_CloseDocument(document);
  }
}
