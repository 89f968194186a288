import { pageOf, receiptBody, receiptPatch, receiptQuery, receiptSchema } from '@payables/domain';
import { command, nothing, query } from '#platform/http/route';
import { listReceipts, loadReceipt, presentReceipt } from './queries.ts';
import { createReceipt, deleteReceipt, editReceipt } from './save-receipt.ts';

const receipt = { access: 'member', response: receiptSchema } as const;

export const receiptRoutes = [
  query({
    path: '/receipts',
    summary: "List the caller's receipts",
    access: 'member',
    query: receiptQuery,
    response: pageOf(receiptSchema),
    run: (scope, { query }) => listReceipts(scope, query),
  }),
  query({
    ...receipt,
    path: '/receipts/:id',
    summary: 'Read a receipt',
    run: async (scope, { params }) => presentReceipt(await loadReceipt(scope, params.id, 'read')),
  }),
  command({
    ...receipt,
    path: '/receipts',
    summary: 'Add a receipt to the gallery',
    creates: true,
    body: receiptBody,
    run: (tx, { body }) => createReceipt(tx, body),
  }),
  command({
    ...receipt,
    method: 'PATCH',
    path: '/receipts/:id',
    summary: 'Correct a receipt',
    body: receiptPatch,
    run: (tx, { params, body }) => editReceipt(tx, params.id, body),
  }),
  command({
    method: 'DELETE',
    path: '/receipts/:id',
    summary: 'Delete a receipt that is attached to nothing',
    access: 'member',
    response: nothing,
    run: (tx, { params }) => deleteReceipt(tx, params.id),
  }),
];
