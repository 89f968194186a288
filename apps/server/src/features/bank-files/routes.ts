import {
  bankFileBody,
  bankFileQuery,
  bankFileSchema,
  bankReportSchema,
  pageOf,
  pageQuery,
  paymentRunSchema,
  resolveBody,
} from '@payables/domain';
import { gatheringAlerts, presentPayments } from '#features/payments';
import { requirePin } from '#features/pins';
import { readPage } from '#platform/database/listing';
import { command, download, query } from '#platform/http/route';
import { refuseWhilePaused } from '#platform/sending-pause';
import { exportBankFile, readyToFile } from './export-file.ts';
import { importReport, receiveReport } from './import-report.ts';
import { refuseIfPaidAgain } from './paid-again.ts';
import { loadBankFile, presentBankFile } from './present.ts';
import { resolveBankFile } from './resolve-file.ts';

const access = 'treasury';

export const bankFileRoutes = [
  query({
    path: '/bank-files',
    summary: 'List bank files',
    access,
    query: pageQuery,
    response: pageOf(bankFileSchema),
    async run(scope, { query }) {
      const files = scope.db
        .selectFrom('bankFiles')
        .select(['id', 'sourceAccountId', 'messageId', 'fileName', 'paymentIds', 'total', 'currency', 'createdAt']);
      const { items, nextCursor } = await readPage(files, query, ['id'], 'desc');
      return { items: await Promise.all(items.map((file) => presentBankFile(scope, file))), nextCursor };
    },
  }),
  query({
    path: '/bank-files/preview',
    summary: 'List the transfers that a file made now would hold',
    access,
    query: bankFileQuery,
    response: paymentRunSchema,
    run: async (scope, { query }) => ({
      payments: await presentPayments(scope, await readyToFile(scope, query.sourceAccountId, query.through)),
    }),
  }),
  command({
    path: '/bank-files',
    summary: "Put an account's waiting transfers in a bank file",
    access,
    creates: true,
    body: bankFileBody,
    response: bankFileSchema,
    guard: requirePin,
    run: (tx, { body }) => exportBankFile(tx, body.sourceAccountId, body.through),
  }),
  command({
    path: '/bank-files/:id/resolve',
    summary: "Mark a file's unanswered transfers as paid or failed on the payer's word",
    access,
    body: resolveBody,
    response: bankFileSchema,
    guard: requirePin,
    run: (tx, { params, body }) => gatheringAlerts(tx, () => resolveBankFile(tx, params.id, body.outcome, body.note)),
  }),
  download({
    path: '/bank-files/:id/content',
    summary: 'Download a bank file, the same bytes each time',
    access,
    async run(scope, { params }) {
      refuseWhilePaused(scope);
      const file = await loadBankFile(scope, params.id);
      await refuseIfPaidAgain(scope, file.id);
      return {
        bytes: Buffer.from(scope.services.secrets.unseal(file.sealedContent)),
        mediaType: file.fileName.endsWith('.xml') ? 'application/xml' : 'text/plain',
      };
    },
  }),
  command({
    path: '/bank-reports',
    summary: 'Apply a pain.002, camt.053, camt.054 or ACH return file, sent as the multipart field "file"',
    access,
    response: bankReportSchema,
    prepare: (_scope, { request }) => receiveReport(request),
    run: (tx, _input, report) => gatheringAlerts(tx, () => importReport(tx, report)),
  }),
];
