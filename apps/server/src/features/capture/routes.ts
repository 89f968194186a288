import { extractBody, invoiceReadingSchema, receiptReadingSchema } from '@payables/domain';
import { Unreadable } from '@payables/reader';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { readThumbnail, readUpload } from '#features/media';
import { broken, notFound, Refusal } from '#platform/errors';
import { download, query } from '#platform/http/route';
import { extractInvoice } from './extract-invoice.ts';

/** Drawn pages, by company, file and page. A file never changes, and everyone who approves it looks at it. */
const drawnPages = new LRUCache<string, Buffer>({ maxSize: 32 * 1024 * 1024, sizeCalculation: (jpeg) => jpeg.length });

const refuseUnreadable = (request: FastifyRequest) => (error: unknown) => {
  if (!(error instanceof Unreadable)) throw error;
  const { reason, message, cause } = error;
  if (cause) request.log.error({ cause }, 'The reader failed');
  if (reason === 'no-such-page') throw notFound('page');
  if (reason === 'busy') throw new Refusal(429, [{ code: 'reader_busy', message }]);
  if (reason === 'stopped') throw new Refusal(503, [{ code: 'reader_stopped', message }]);
  throw broken(`file_${reason.replaceAll('-', '_')}`, message, 'fileKey');
};

export const captureRoutes = [
  query({
    method: 'POST',
    path: '/invoices/extract',
    summary: 'Read an uploaded invoice, and find its vendor and purchase order',
    access: 'books',
    body: extractBody,
    response: invoiceReadingSchema,
    async run(scope, { body, request }) {
      const { bytes } = await readUpload(scope, body.fileKey);
      return extractInvoice(scope, bytes).catch(refuseUnreadable(request));
    },
  }),

  query({
    method: 'POST',
    path: '/receipts/extract',
    summary: 'Read an uploaded receipt',
    access: 'member',
    body: extractBody,
    response: receiptReadingSchema,
    async run(scope, { body, request }) {
      const { bytes } = await readUpload(scope, body.fileKey);
      const context = { country: scope.company.country, today: scope.today };
      return scope.services.reader.readReceipt(bytes, context).catch(refuseUnreadable(request));
    },
  }),

  download({
    path: '/media/:fileKey/thumbnail',
    summary: 'Draw the top of the first page as a small square JPEG',
    access: 'member',
    run: async (scope, { params, request }) => ({
      bytes: await readThumbnail(scope, params.fileKey).catch(refuseUnreadable(request)),
      mediaType: 'image/jpeg',
    }),
  }),

  download({
    path: '/media/:fileKey/pages/:page',
    summary: 'Draw a page of a PDF, picture or e-invoice as a JPEG. Pages count from 1',
    access: 'member',
    async run(scope, { params: { fileKey, page }, request }) {
      const { bytes } = await readUpload(scope, fileKey);
      if (!/^[1-9]\d{0,2}$/.test(page)) throw notFound('page');
      const key = `${scope.company.id}/${fileKey}/${page}`;
      const jpeg =
        drawnPages.get(key) ??
        (await scope.services.reader.renderPage(bytes, Number(page)).catch(refuseUnreadable(request)));
      drawnPages.set(key, jpeg);
      return { bytes: jpeg, mediaType: 'image/jpeg' };
    },
  }),
];
