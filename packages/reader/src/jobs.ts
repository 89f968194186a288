import type { InvoiceReading, ReceiptReading } from '@payables/domain';
import { findEInvoice, layOut, parseEInvoice, toReading } from './einvoice/index.ts';
import { withPdf } from './files/pdf.ts';
import { decodePicture, toJpeg, type Raster } from './files/raster.ts';
import { formatOf, scanFile, scanPdf } from './files/scan-file.ts';
import { typeset } from './files/typeset.ts';
import { readInvoice, type FieldEvidence, type InvoiceContext } from './invoice/index.ts';
import { scanPicture } from './ocr/scan-picture.ts';
import { confirmWith } from './payment-code/confirm.ts';
import { findPaymentCode, mayHavePaymentCode } from './payment-code/find.ts';
import { readReceipt, type ReceiptContext } from './receipt/index.ts';
import type { Scan } from './scan.ts';
import { Unreadable } from './unreadable.ts';

/** Fields are found on levelled pages, but are shown on the picture as it was taken. */
function onPicture(scans: Scan[], found: FieldEvidence): FieldEvidence {
  const scan = scans[(found.page ?? 0) - 1];
  if (!scan || !found.box) return found;
  const { x, y, width, height } = found.box;
  const { width: across, height: down } = scan.page;
  return { ...found, box: scan.locate({ x: x * across, y: y * down, width: width * across, height: height * down }) };
}

function readScans<Reading extends { evidence: Record<string, FieldEvidence> }>(
  scans: Scan[],
  read: (pages: Scan['page'][]) => Reading,
): Reading {
  if (scans.every(({ page }) => page.words.length === 0)) throw new Unreadable('blank');
  const reading = read(scans.map(({ page }) => page));
  const evidence = Object.entries(reading.evidence).map(([field, found]) => [field, onPicture(scans, found)]);
  return { ...reading, evidence: Object.fromEntries(evidence) };
}

async function readPrint(scans: Scan[], draw: (index: number) => Promise<Raster>, context: InvoiceContext) {
  const reading = { ...readScans(scans, (pages) => readInvoice(pages, context)), pageCount: scans.length };
  const slip = scans.findLastIndex(({ page }) => mayHavePaymentCode(page));
  const code = slip < 0 ? undefined : await findPaymentCode(await draw(slip));
  return code ? confirmWith(code, reading) : reading;
}

async function drawPage(bytes: Uint8Array, index: number): Promise<Raster | undefined> {
  switch (await formatOf(bytes)) {
    case 'xml': {
      const labels = layOut(parseEInvoice(bytes))[index];
      return labels && typeset(labels);
    }
    case 'pdf':
      return withPdf(bytes, async (pdf) => (index >= 0 && index < pdf.pageCount ? pdf.render(index) : undefined));
    case 'picture':
      return index === 0 ? decodePicture(bytes) : undefined;
  }
}

/** The work that the reader's process does. */
export const jobs = {
  async readInvoice(bytes: Uint8Array, context: InvoiceContext): Promise<InvoiceReading> {
    switch (await formatOf(bytes)) {
      case 'xml': {
        const stated = parseEInvoice(bytes);
        return { ...toReading(stated), pageCount: layOut(stated).length };
      }
      case 'pdf':
        return withPdf(bytes, async (pdf) => {
          const stated = findEInvoice(pdf.attachments());
          return stated
            ? { ...toReading(stated), pageCount: pdf.pageCount }
            : readPrint(await scanPdf(pdf), pdf.render, context);
        });
      case 'picture': {
        const picture = await decodePicture(bytes);
        return readPrint([await scanPicture(picture)], async () => picture, context);
      }
    }
  },

  async readReceipt(bytes: Uint8Array, context: ReceiptContext): Promise<ReceiptReading> {
    return readScans(await scanFile(bytes), (pages) => readReceipt(pages, context));
  },

  /** A page, counted from 1, as a JPEG. */
  async renderPage(bytes: Uint8Array, page: number): Promise<Buffer> {
    const raster = await drawPage(bytes, page - 1);
    if (!raster) throw new Unreadable('no-such-page');
    return toJpeg(raster);
  },
};
