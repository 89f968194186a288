import {
  attentionSchema,
  pageQuery,
  payablePage,
  paymentBody,
  paymentPage,
  paymentQuery,
  paymentRunBody,
  paymentRunSchema,
  paymentSchema,
  reasonBody,
  releaseBody,
  remittanceSchema,
  resolveBody,
} from '@payables/domain';
import { requirePin } from '#features/pins';
import { command, download, query } from '#platform/http/route';
import { createPayment, createRun } from './create-payment.ts';
import { listPayables } from './payables.ts';
import { listPayments, readAttention, presentPayment, presentPayments } from './queries.ts';
import { loadPayment } from './record-event.ts';
import { loadAdvisable, renderAdvice, sendRemittance } from './remittance-advice.ts';
import { readRemittance } from './remittance-mail.ts';
import { cancelPayment, releasePayment, resolvePayment } from './steer-payment.ts';

const payment = { access: 'treasury', response: paymentSchema } as const;

export const paymentRoutes = [
  query({
    path: '/payables',
    summary: 'List what can be paid, and why the rest cannot',
    access: 'treasury',
    query: pageQuery,
    response: payablePage,
    run: (scope, { query }) => listPayables(scope, query),
  }),
  query({
    path: '/payments',
    summary: 'List payments',
    access: 'books',
    query: paymentQuery,
    response: paymentPage,
    run: (scope, { query }) => listPayments(scope, query),
  }),
  query({
    path: '/payments/attention',
    summary: 'Count the payments that are unsent, unanswered, or failed and still owed',
    access: 'books',
    response: attentionSchema,
    run: readAttention,
  }),
  query({
    ...payment,
    access: 'books',
    path: '/payments/:id',
    summary: 'Read a payment and its events',
    run: async (scope, { params }) => presentPayment(scope, await loadPayment(scope, params.id)),
  }),
  command({
    ...payment,
    path: '/payments',
    summary: 'Pay or schedule one payee',
    creates: true,
    body: paymentBody,
    guard: requirePin,
    run: async (tx, { body }) => presentPayment(tx, await createPayment(tx, body)),
  }),
  command({
    path: '/payment-runs',
    summary: 'Pay or schedule many payees under one PIN, all or none',
    access: 'treasury',
    creates: true,
    body: paymentRunBody,
    response: paymentRunSchema,
    guard: requirePin,
    run: async (tx, { body }) => ({ payments: await presentPayments(tx, await createRun(tx, body)) }),
  }),
  command({
    ...payment,
    path: '/payments/:id/cancel',
    summary: 'Cancel a payment that has not gone to the bank',
    body: reasonBody,
    run: async (tx, { params, body }) => presentPayment(tx, await cancelPayment(tx, params.id, body.reason)),
  }),
  command({
    ...payment,
    path: '/payments/:id/release',
    summary: 'Free a transfer that a change of bank details held',
    body: releaseBody,
    guard: requirePin,
    run: async (tx, { params }) => presentPayment(tx, await releasePayment(tx, params.id)),
  }),
  command({
    ...payment,
    path: '/payments/:id/resolve',
    summary: "Mark a payment as paid or failed on the payer's word",
    body: resolveBody,
    guard: requirePin,
    run: async (tx, { params, body }) =>
      presentPayment(tx, await resolvePayment(tx, params.id, body.outcome, body.note)),
  }),
  query({
    path: '/payments/:id/remittance',
    summary: "Read how a payment's remittance advice was emailed",
    access: 'books',
    response: remittanceSchema,
    run: async (scope, { params }) => readRemittance(scope, await loadAdvisable(scope, params.id)),
  }),
  download({
    path: '/payments/:id/remittance/pdf',
    summary: "Download a payment's remittance advice",
    access: 'books',
    run: async (scope, { params }) => ({
      bytes: await renderAdvice(scope, await loadAdvisable(scope, params.id)),
      mediaType: 'application/pdf',
    }),
  }),
  command({
    path: '/payments/:id/remittance',
    summary: 'Email the remittance advice to the payee',
    access: 'treasury',
    response: remittanceSchema,
    run: (tx, { params }) => sendRemittance(tx, params.id),
  }),
];
