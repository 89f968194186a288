import {
  creditBody,
  invoiceBody,
  invoiceCheckBody,
  invoiceCheckSchema,
  invoicePage,
  invoicePatch,
  invoiceQuery,
  invoiceSchema,
  reasonBody,
} from '@payables/domain';
import { command, nothing, query } from '#platform/http/route';
import { readInvoice } from './approval.ts';
import { applyCredit, takeBackCredit } from './credits.ts';
import { checkDraft, listInvoices } from './queries.ts';
import { requestReceipt } from './request-receipt.ts';
import { createDraft, deleteDraft, editDraft } from './save-draft.ts';
import { voidInvoice } from './void-invoice.ts';

const invoice = { access: 'books', response: invoiceSchema } as const;

export const invoiceRoutes = [
  query({
    path: '/invoices',
    summary: 'List invoices and credit notes',
    access: 'books',
    query: invoiceQuery,
    response: invoicePage,
    run: (scope, { query }) => listInvoices(scope, query),
  }),
  query({
    ...invoice,
    path: '/invoices/:id',
    summary: 'Read an invoice',
    run: (scope, { params }) => readInvoice(scope, params.id),
  }),
  query({
    method: 'POST',
    path: '/invoices/check',
    summary: 'Show what submitting this form would find, and store nothing',
    access: 'books',
    body: invoiceCheckBody,
    response: invoiceCheckSchema,
    run: (scope, { body }) => checkDraft(scope, body),
  }),
  command({
    ...invoice,
    path: '/invoices',
    summary: 'Draft an invoice or credit note',
    creates: true,
    body: invoiceBody,
    run: async (tx, { body }) => readInvoice(tx, await createDraft(tx, body)),
  }),
  command({
    ...invoice,
    method: 'PATCH',
    path: '/invoices/:id',
    summary: 'Edit a draft or rejected invoice',
    body: invoicePatch,
    run: (tx, { params: { id }, body }) => editDraft(tx, id, body).then(() => readInvoice(tx, id)),
  }),
  command({
    method: 'DELETE',
    path: '/invoices/:id',
    summary: 'Delete a draft that was never submitted',
    access: 'books',
    response: nothing,
    run: (tx, { params }) => deleteDraft(tx, params.id),
  }),
  command({
    ...invoice,
    path: '/invoices/:id/void',
    summary: 'Void an invoice',
    body: reasonBody,
    run: (tx, { params: { id }, body }) => voidInvoice(tx, id, body.reason).then(() => readInvoice(tx, id)),
  }),
  command({
    ...invoice,
    path: '/invoices/:id/credits',
    summary: 'Apply a credit note to this invoice',
    body: creditBody,
    run: (tx, { params: { id }, body }) =>
      applyCredit(tx, id, body.creditNoteId, body.amount).then(() => readInvoice(tx, id)),
  }),
  command({
    ...invoice,
    path: '/invoices/:id/credits/:creditId/undo',
    summary: 'Take back a credit that was applied',
    body: reasonBody,
    run: (tx, { params: { id, creditId }, body }) =>
      takeBackCredit(tx, id, creditId, body.reason).then(() => readInvoice(tx, id)),
  }),
  command({
    ...invoice,
    path: '/invoices/:id/request-receipt',
    summary: 'Ask the receiver to confirm delivery',
    run: (tx, { params: { id } }) => requestReceipt(tx, id).then(() => readInvoice(tx, id)),
  }),
];
