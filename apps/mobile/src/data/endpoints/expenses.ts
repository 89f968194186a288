import type { Expense, ExpenseBody } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';

const touched = ['Expense', 'Receipt', 'Waiting', 'Dashboard', 'Activity'] as const;

export const { useExpensesInfiniteQuery, useExpenseQuery, useSaveExpenseMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    expenses: build.infiniteQuery<ListPage<Expense>, void, Cursor>({
      ...paged<void>('/expenses'),
      providesTags: ['Expense'],
    }),
    expense: build.query<Expense, string>({ query: (id) => `/expenses/${id}`, providesTags: ['Expense'] }),
    saveExpense: build.mutation<Expense, { body: ExpenseBody; over?: Pick<Expense, 'id' | 'version'> }>({
      query: ({ body, over }) =>
        over
          ? { url: `/expenses/${over.id}`, method: 'PATCH', body: { ...body, version: over.version } }
          : { url: '/expenses', method: 'POST', body },
      invalidatesTags: touched,
    }),
  }),
});
