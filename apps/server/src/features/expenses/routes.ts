import { expenseBody, expensePatch, expenseSchema, pageOf, pageQuery } from '@payables/domain';
import { command, nothing, query } from '#platform/http/route';
import { listExpenses, readExpense } from './queries.ts';
import { createExpense, deleteExpense, editExpense } from './save-expense.ts';

const expense = { access: 'member', response: expenseSchema } as const;

export const expenseRoutes = [
  query({
    path: '/expenses',
    summary: 'List expenses',
    access: 'member',
    query: pageQuery,
    response: pageOf(expenseSchema),
    run: (scope, { query }) => listExpenses(scope, query),
  }),
  query({
    ...expense,
    path: '/expenses/:id',
    summary: 'Read an expense',
    run: (scope, { params }) => readExpense(scope, params.id),
  }),
  command({
    ...expense,
    path: '/expenses',
    summary: 'Draft an expense',
    creates: true,
    body: expenseBody,
    run: (tx, { body }) => createExpense(tx, body),
  }),
  command({
    ...expense,
    method: 'PATCH',
    path: '/expenses/:id',
    summary: 'Edit a draft or rejected expense',
    body: expensePatch,
    run: (tx, { params, body }) => editExpense(tx, params.id, body),
  }),
  command({
    method: 'DELETE',
    path: '/expenses/:id',
    summary: 'Delete a draft expense, which frees its receipts',
    access: 'member',
    response: nothing,
    run: (tx, { params }) => deleteExpense(tx, params.id),
  }),
];
