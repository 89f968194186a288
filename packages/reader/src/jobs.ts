import type { InvoiceReading, ReceiptReading } from '@payables/domain';
import { fillGaps, hasGaps } from './einvoice/fill-gaps.ts';
import { findEInvoice, layOut, parseEInvoice, toReading } from './einvoice/index.ts';
import { withPdf, type Pdf } from './files/pdf.ts';
import { decodePicture, toJpeg, toThumbnail, type Raster } from './files/raster.ts';
import { formatOf, scanFile } from './files/scan-file.ts';
import { scanPdf } from './files/scan-pdf.ts';
import { typeset } from './files/typeset.ts';
import { forInvoice, forReceipt } from './focus.ts';
import {
  readInvoice,
  type FieldEvidence,
  type InvoiceContext,
  type InvoiceLine,
  type Mention,
} from './invoice/index.ts';
import { scanPicture } from './ocr/scan-picture.ts';
import { confirmWith } from './payment-code/confirm.ts';
import { findPaymentCode, mayHavePaymentCode } from './payment-code/find.ts';
import { readReceipt, type ReceiptContext } from './receipt/index.ts';
import type { Scan } from './scan.ts';
import { Unreadable } from './unreadable.ts';

/** An invoice as the document alone gives it, with what the server needs to hold it against what a company knows. */
export interface DocumentReading extends InvoiceReading {
  lines?: InvoiceLine[];
  /** Absent for an e-invoice, whose fields are stated and not found. */
  mentions?: Mention[];
}

/** Fields are found on levelled pages, but are shown on the picture as it was taken. */
function onPicture<Found extends Pick<FieldEvidence, 'page' | 'box'>>(scans: Scan[], found: Found): Found {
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
  const { mentions, ...fields } = readScans(scans, (pages) => readInvoice(pages, context));
  const turns = scans.map(({ quarters = 0 }) => quarters);
  const reading = { ...fields, pageCount: scans.length, ...(turns.some(Boolean) && { turns }) };
  const slip = scans.findLastIndex(({ page }) => mayHavePaymentCode(page));
  const code = slip < 0 ? undefined : await findPaymentCode(await draw(slip));
  return {
    ...(code ? confirmWith(code, reading) : reading),
    mentions: mentions.map((mention) => onPicture(scans, mention)),
  };
}

async function readPrintedPdf(pdf: Pdf, bytes: Uint8Array, context: InvoiceContext, turnMs?: number) {
  const { scans, unreadPages } = await scanPdf(pdf, bytes, {
    ...forInvoice(context),
    turnMs,
    isComplete(pages) {
      // A page's own subtotal adds up too. Only the invoice's total has tax on it.
      const { evidence, tax = 0 } = readInvoice(pages, context);
      return Boolean(evidence.lines?.sure && evidence.tax?.sure) && tax > 0;
    },
  });
  const reading = await readPrint(scans, pdf.render, context);
  if (unreadPages.length === 0) return reading;
  const doubted = (['lines', 'tax', 'total'] as const).map((field) => [
    field,
    { ...reading.evidence[field], sure: false },
  ]);
  return { ...reading, unreadPages, evidence: { ...reading.evidence, ...Object.fromEntries(doubted) } };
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
  /** A long scan takes several turns. Where the answer has `unreadPages`, ask again to read on. */
  async readInvoice(bytes: Uint8Array, context: InvoiceContext, turnMs?: number): Promise<DocumentReading> {
    switch (await formatOf(bytes)) {
      case 'xml': {
        const stated = parseEInvoice(bytes);
        return { ...toReading(stated), pageCount: layOut(stated).length };
      }
      case 'pdf':
        return withPdf(bytes, async (pdf) => {
          const stated = findEInvoice(pdf.attachments());
          if (!stated) return readPrintedPdf(pdf, bytes, context, turnMs);
          const reading = { ...toReading(stated), pageCount: pdf.pageCount };
          if (!hasGaps(stated)) return reading;
          const printed = await readPrintedPdf(pdf, bytes, context, turnMs).catch((error: unknown) => {
            if (error instanceof Unreadable) return undefined;
            throw error;
          });
          return printed ? fillGaps(stated, reading, printed) : reading;
        });
      case 'picture': {
        const picture = await decodePicture(bytes);
        return readPrint([await scanPicture(picture, forInvoice(context))], async () => picture, context);
      }
    }
  },

  async readReceipt(bytes: Uint8Array, context: ReceiptContext): Promise<ReceiptReading> {
    return readScans(await scanFile(bytes, forReceipt(context)), (pages) => readReceipt(pages, context));
  },

  async countPages(bytes: Uint8Array): Promise<number> {
    const format = await formatOf(bytes);
    if (format === 'pdf') return withPdf(bytes, async (pdf) => pdf.pageCount);
    return format === 'xml' ? layOut(parseEInvoice(bytes)).length : 1;
  },

  /** A page, counted from 1, as a JPEG. A thumbnail is a small square of its top. */
  async renderPage(bytes: Uint8Array, page: number, size: 'full' | 'thumbnail' = 'full'): Promise<Buffer> {
    const raster = await drawPage(bytes, page - 1);
    if (!raster) throw new Unreadable('no-such-page');
    return size === 'full' ? toJpeg(raster) : toThumbnail(raster);
  },
};
