import { pageOf, pageQuery, sourceAccountBody, sourceAccountPatch, sourceAccountSchema } from '@payables/domain';
import { readPage } from '#platform/database/listing';
import { command, query } from '#platform/http/route';
import { loadSourceAccount, presentSourceAccount } from './queries.ts';
import { createSourceAccount, editSourceAccount } from './save-account.ts';

const account = { access: 'treasury', response: sourceAccountSchema } as const;

export const sourceAccountRoutes = [
  query({
    path: '/source-accounts',
    summary: 'List the accounts that the company pays from',
    access: 'treasury',
    query: pageQuery,
    response: pageOf(sourceAccountSchema),
    async run(scope, { query }) {
      const { items, nextCursor } = await readPage(
        scope.db.selectFrom('sourceAccounts').selectAll(),
        query,
        ['id'],
        'asc',
      );
      return { items: await Promise.all(items.map((row) => presentSourceAccount(scope, row))), nextCursor };
    },
  }),
  query({
    ...account,
    path: '/source-accounts/:id',
    summary: 'Read a source account',
    run: async (scope, { params }) => presentSourceAccount(scope, await loadSourceAccount(scope, params.id)),
  }),
  command({
    ...account,
    path: '/source-accounts',
    summary: 'Add a source account',
    creates: true,
    body: sourceAccountBody,
    run: (tx, { body }) => createSourceAccount(tx, body),
  }),
  command({
    ...account,
    method: 'PATCH',
    path: '/source-accounts/:id',
    summary: "Set a source account's name, bank details or balance today, or make it the main one",
    body: sourceAccountPatch,
    run: (tx, { params, body }) => editSourceAccount(tx, params.id, body),
  }),
];
