import PDFDocument from 'pdfkit';

/** A PDF with the cells of each row in four columns. */
export async function print(rows: string[][], options: PDFKit.PDFDocumentOptions = {}, rowsAPage = 28) {
  const pdf = new PDFDocument(options);
  rows.forEach((cells, row) => {
    if (row > 0 && row % rowsAPage === 0) pdf.addPage();
    const y = 50 + (row % rowsAPage) * 24;
    cells.forEach((cell, column) => pdf.text(cell, [50, 290, 360, 470][column], y, { lineBreak: false }));
  });
  pdf.end();
  const chunks: Buffer[] = [];
  for await (const chunk of pdf) chunks.push(chunk as Buffer);
  return Buffer.concat(chunks);
}
