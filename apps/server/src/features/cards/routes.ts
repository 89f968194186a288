import {
  cardEntryBody,
  cardQuery,
  cardReceiptSchema,
  cardTransactionSchema,
  pageOf,
  pairBody,
  pairCandidateSchema,
  statementResultSchema,
} from '@payables/domain';
import * as z from 'zod';
import { command, nothing, query } from '#platform/http/route';
import { importStatement, planImport, receiveStatement } from './import-statement.ts';
import { listCandidates, markSuggestions, readPairedReceipt, setReceipt } from './pairing.ts';
import { deleteTransaction, enterTransaction, listTransactions } from './transactions.ts';

const access = 'books';
const response = cardTransactionSchema;

export const cardRoutes = [
  query({
    path: '/card-transactions',
    summary: 'List card transactions',
    access,
    query: cardQuery,
    response: pageOf(response),
    run: async (scope, { query }) => markSuggestions(scope, await listTransactions(scope, query)),
  }),
  command({
    path: '/card-transactions',
    summary: 'Enter a card transaction',
    access,
    creates: true,
    body: cardEntryBody,
    response,
    run: (tx, { body }) => enterTransaction(tx, body),
  }),
  command({
    method: 'DELETE',
    path: '/card-transactions/:id',
    summary: 'Delete a card transaction',
    access,
    response: nothing,
    run: (tx, { params }) => deleteTransaction(tx, params.id),
  }),
  query({
    method: 'POST',
    path: '/card-transactions/preview',
    summary: 'Show what importing a statement would add',
    access,
    response: statementResultSchema,
    run: async (scope, { request }) => (await planImport(scope, await receiveStatement(scope, request))).result,
  }),
  command({
    path: '/card-transactions/import',
    summary: 'Import CSV or OFX: multipart cardLast4, any of dateOrder, decimalMark and spending, then file',
    access,
    response: statementResultSchema,
    prepare: (scope, { request }) => receiveStatement(scope, request),
    run: (tx, _input, received) => importStatement(tx, received),
  }),
  query({
    path: '/card-transactions/:id/suggestions',
    summary: 'List unpaired receipts, the likeliest first',
    access,
    response: z.object({ items: z.array(pairCandidateSchema) }),
    run: (scope, { params }) => listCandidates(scope, params.id),
  }),
  query({
    path: '/card-transactions/:id/receipt',
    summary: 'Read the receipt that a transaction is paired with',
    access,
    response: cardReceiptSchema,
    run: (scope, { params }) => readPairedReceipt(scope, params.id),
  }),
  command({
    path: '/card-transactions/:id/pair',
    summary: 'Pair a transaction with a receipt',
    access,
    body: pairBody,
    response,
    run: (tx, { params, body }) => setReceipt(tx, params.id, body.receiptId),
  }),
  command({
    path: '/card-transactions/:id/unpair',
    summary: 'Take the receipt off a transaction',
    access,
    response,
    run: (tx, { params }) => setReceipt(tx, params.id, null),
  }),
];
