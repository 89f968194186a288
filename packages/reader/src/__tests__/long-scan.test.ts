import { afterAll, describe, expect, it } from 'vitest';
import { createReader } from '../index.ts';
import { context, drawInvoice, INVOICE_FIELDS, makePdf } from './documents.ts';

const reader = createReader({ timeLimitMs: 240_000 });
afterAll(() => reader.close());

/** A PDF of pictures of the pages of another. */
async function scanned(source: Buffer, pageCount: number) {
  const pictures = await Promise.all(
    Array.from({ length: pageCount }, (_, index) => reader.renderPage(source, index + 1)),
  );
  return makePdf(
    (pdf) => pictures.forEach((picture) => pdf.addPage({ size: [595, 420] }).image(picture, 0, 0, { width: 595 })),
    { autoFirstPage: false },
  );
}

describe('a scanned PDF of several pages', { timeout: 240_000 }, () => {
  it('names the pages that are still unread, and reads on until it has every line', async () => {
    const quantities = [2, 3, 4, 5, 6];
    const source = await makePdf((pdf) => {
      const row = (y: number, ...cells: string[]) =>
        cells.forEach((cell, at) => pdf.text(cell, 50 + 130 * at, y, { lineBreak: false }));
      for (const qty of quantities) {
        if (qty > 2) pdf.addPage();
        row(50, 'Description', 'Qty', 'Price', 'Amount');
        row(80, 'Oak plank', String(qty), '$10.00', `$${qty}0.00`);
      }
      row(120, '', '', 'Total', '$200.00');
    });
    const scan = await scanned(source, quantities.length);

    const first = await reader.readInvoice(scan, context, 0);
    expect(first).toMatchObject({
      unreadPages: [2, 3, 4, 5],
      evidence: { lines: { sure: false }, total: { sure: false } },
    });
    expect(await reader.readInvoice(scan, context, 0)).toMatchObject({ unreadPages: [2, 3, 4], total: 200 });
    const whole = await reader.readInvoice(scan, context, Infinity);
    expect(whole).toMatchObject({ lines: quantities.map((qty) => ({ qty })), evidence: { lines: { sure: true } } });
    expect(whole.unreadPages).toBeUndefined();
  });

  it('needs no more pages once lines and tax make the total', async () => {
    const source = await makePdf((pdf) => {
      drawInvoice(pdf);
      pdf.addPage().text('Terms of sale');
    });
    const reading = await reader.readInvoice(await scanned(source, 2), context, 0);
    expect(reading).toMatchObject({ ...INVOICE_FIELDS, pageCount: 2 });
    expect(reading.unreadPages).toBeUndefined();
  });
});
