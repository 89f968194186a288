import type { Expense } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';

export const expensesApi = api.injectEndpoints({
  endpoints: (build) => ({
    expenses: build.infiniteQuery<ListPage<Expense>, void, Cursor>({
      ...paged<void>('/expenses'),
      providesTags: ['Expense'],
    }),
    expense: build.query<Expense, string>({ query: (id) => `/expenses/${id}`, providesTags: ['Expense'] }),
    deleteExpense: build.mutation<unknown, string>({
      query: (id) => ({ url: `/expenses/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Expense', 'Receipt'],
    }),
  }),
});

export const { useExpensesInfiniteQuery, useExpenseQuery, useDeleteExpenseMutation } = expensesApi;
