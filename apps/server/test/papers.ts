import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A plain invoice for 182.60, followed by pages of small print. */
export function invoicePdf(vendor: string, number: string, date: string, pages = 1) {
  const pdf = new PDFDocument();
  [
    [vendor],
    [`Invoice number: ${number}`],
    [`Invoice date: ${date}`],
    [],
    ['Description', 'Qty', 'Unit price', 'Amount'],
    ['Wood glue', '4', '$6.50', '$26.00'],
    ['Oak plank, planed', '10', '$14.00', '$140.00'],
    ['', '', 'Subtotal', '$166.00'],
    ['', '', 'Tax', '$16.60'],
    ['', '', 'Total', '$182.60'],
    ['IBAN: DE89 3704 0044 0532 0130 00'],
  ].forEach((cells, row) =>
    cells.forEach((cell, column) => pdf.text(cell, [50, 290, 360, 470][column], 50 + row * 24, { lineBreak: false })),
  );
  for (let page = 1; page < pages; page++) pdf.addPage().text('Goods stay ours until they are paid for.');
  pdf.end();
  return buffer(pdf);
}
