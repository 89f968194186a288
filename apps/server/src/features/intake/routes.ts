import { intakeAddressSchema, intakeBody, invoiceSchema, pageQuery, reviewPage, reviewSchema } from '@payables/domain';
import { addAuthor } from '#features/approvals';
import { readInvoice } from '#features/invoices';
import { broken } from '#platform/errors';
import { command, query } from '#platform/http/route';
import type { Tx } from '#platform/write';
import { admitDraft } from './admit-draft.ts';
import { readAddress, replaceAddress } from './mail/address.ts';
import { listToReview, readReview } from './queries.ts';

async function readAgain({ db, services }: Tx, id: string) {
  const { numUpdatedRows } = await db
    .updateTable('arrivals')
    .set({ state: 'waiting', failure: null, attempts: 0, nextTryAt: services.clock().toISOString() })
    .where('id', '=', id)
    .where('state', '=', 'failed')
    .where('toReview', '=', 1)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw broken('not_failed', 'Only a draft whose reading failed can be read again.');
}

export const intakeRoutes = [
  command({
    path: '/invoices/intake',
    summary: 'Make a draft of uploaded pages, to be read in the background and reviewed',
    access: 'books',
    creates: true,
    body: intakeBody,
    response: invoiceSchema,
    async run(tx, { body }) {
      const id = await admitDraft(tx, { ...body, source: 'upload', sender: tx.user.name });
      // The file decides every figure, so whoever chose it must not approve it.
      await addAuthor(tx, id);
      return readInvoice(tx, id);
    },
  }),
  query({
    path: '/intake',
    summary: 'List the drafts to review, oldest first',
    access: 'books',
    query: pageQuery,
    response: reviewPage,
    run: (scope, { query }) => listToReview(scope, query),
  }),
  query({
    path: '/intake/address',
    summary: 'Show the address that invoices are mailed to',
    access: 'books',
    response: intakeAddressSchema,
    run: readAddress,
  }),
  command({
    path: '/intake/address',
    summary: 'Replace the address that invoices are mailed to',
    access: 'administer',
    response: intakeAddressSchema,
    run: replaceAddress,
  }),
  query({
    path: '/intake/:id',
    summary: 'Show what was read for an arrived draft, and which draft is next',
    access: 'books',
    response: reviewSchema,
    run: (scope, { params }) => readReview(scope, params.id),
  }),
  command({
    path: '/intake/:id/read',
    summary: 'Read a draft again after its reading failed',
    access: 'books',
    response: invoiceSchema,
    async run(tx, { params: { id } }) {
      await readReview(tx, id);
      await readAgain(tx, id);
      return readInvoice(tx, id);
    },
  }),
];
