import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createReader } from '../index.ts';
import { cii, context, drawInvoice, INVOICE_FIELDS, makePdf, photograph, ubl } from './documents.ts';

// A slow machine must not turn into a failed reading.
const reader = createReader({ timeLimitMs: 120_000 });
afterAll(() => reader.close());
const read = (bytes: Uint8Array) => reader.readInvoice(bytes, context);
const white = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png({ compressionLevel: 1 })
    .toBuffer();

describe('printed invoices', () => {
  it('reads a text PDF', async () => {
    expect(await read(await makePdf(drawInvoice))).toMatchObject({ ...INVOICE_FIELDS, pageCount: 1 });
  });

  it('reads a tilted, sideways photo with its pound signs, and points at the photo as taken', async () => {
    const page = await reader.renderPage(await makePdf((pdf) => drawInvoice(pdf, '£')), 1);
    const reading = await read(await photograph(page, 1));
    expect(reading).toMatchObject({ ...INVOICE_FIELDS, currency: 'GBP', turns: [3] });
    // A quarter turn clockwise takes the letterhead to the top of the right edge.
    const box = reading.evidence.vendorName?.box;
    expect(box?.x).toBeGreaterThan(0.85);
    expect(box?.y).toBeLessThan(0.2);
    expect(box?.height).toBeGreaterThan(box?.width ?? 1);
  });

  it('reads an upside-down scan inside a PDF', async () => {
    const scan = await photograph(await reader.renderPage(await makePdf(drawInvoice), 1), 2);
    expect(await read(await makePdf((pdf) => pdf.image(scan, 0, 0, { fit: [595, 842] })))).toMatchObject(
      INVOICE_FIELDS,
    );
  });
});

describe('e-invoices', () => {
  const lines = [
    { desc: 'Screws', qty: 200, unitPrice: 0.25 },
    { desc: 'Freight', qty: 1, unitPrice: 10 },
  ];

  it('reads UBL so that lines and tax make the total', async () => {
    expect(await read(ubl())).toMatchObject({
      kind: 'invoice',
      vendorName: 'Müller & Söhne',
      number: '0071',
      poNumber: 'PO-0003',
      tax: 12,
      total: 72,
      lines,
    });
  });

  it('takes a negative invoice for a credit note with positive figures', async () => {
    expect(await read(ubl({ sign: '-' }))).toMatchObject({ kind: 'credit_note', tax: 12, total: 72, lines });
  });

  it('prefers the XML inside a PDF to its print', async () => {
    const hybrid = await makePdf((pdf) => {
      drawInvoice(pdf);
      pdf.file(Buffer.from('Terms of sale'), { name: 'a.txt' });
      pdf.file(cii, { name: 'b.xml' });
    });
    expect(await read(hybrid)).toMatchObject({
      kind: 'credit_note',
      number: 'AV-9',
      issueDate: '2026-03-16',
      total: 120.6,
      lines: [{ qty: 1, unitPrice: 100.5 }],
    });
  });

  it('takes from the print the due date and lines that the XML leaves out', async () => {
    const totalsOnly = Buffer.from(cii.toString().replace('20.10', '16.60').replace('120.60', '182.60'));
    const hybrid = await makePdf((pdf) => {
      drawInvoice(pdf);
      pdf.file(totalsOnly, { name: 'factur-x.xml' });
    });
    expect(await read(hybrid)).toMatchObject({ number: 'AV-9', dueDate: '2026-04-15', lines: INVOICE_FIELDS.lines });
  });

  it('draws XML as a page that can be read', async () => {
    expect(await read(await reader.renderPage(ubl(), 1))).toMatchObject({ number: '0071', total: 72 });
    await expect(reader.renderPage(ubl(), 2)).rejects.toMatchObject({ reason: 'no-such-page' });
  });
});

describe('files that cannot be read', () => {
  it.each<[string, string, () => Promise<Buffer>]>([
    ['a cut PDF', 'damaged', async () => (await makePdf(drawInvoice)).subarray(0, 200)],
    ['a cut picture', 'damaged', async () => (await white(400, 400)).subarray(0, 90)],
    ['cut XML', 'damaged', async () => ubl().subarray(0, 400)],
    ['a locked PDF', 'encrypted', () => makePdf(drawInvoice, { userPassword: 'secret' })],
    ['51 pages', 'too-many-pages', () => makePdf((pdf) => Array.from({ length: 50 }, () => pdf.addPage()))],
    ['64 megapixels', 'too-many-pixels', () => white(8000, 8000)],
    ['other XML', 'unsupported', async () => ubl({ root: 'Order' })],
    ['plain text', 'unsupported', async () => Buffer.from('Please pay soon')],
    ['an empty picture', 'blank', () => white(300, 300)],
  ])('calls %s %s', async (_, reason, make) => {
    await expect(read(await make())).rejects.toMatchObject({ reason });
  });

  it('gives up on a reading that takes too long, and goes on to the next', async () => {
    const hasty = createReader({ timeLimitMs: 1 });
    const results = await Promise.allSettled([hasty.readInvoice(cii, context), hasty.renderPage(cii, 1)]);
    expect(results).toMatchObject([{ reason: { reason: 'slow' } }, { reason: { reason: 'slow' } }]);
    await hasty.close();
  });

  it('gives thirty files at once each their own answer', async () => {
    const readings = await Promise.all(Array.from({ length: 30 }, (_, index) => read(index % 2 ? cii : ubl())));
    expect(readings.map(({ total }) => total)).toEqual(readings.map((_, index) => (index % 2 ? 120.6 : 72)));
  });
});
