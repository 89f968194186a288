import type { Receipt, ReceiptReading, receiptPatch } from '@payables/domain';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type * as z from 'zod';
import { inTurn } from '@/platform/inTurn';
import { api, asResult } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';
import { request } from '../request';

export type ReceiptFilter = 'unassigned' | 'attached';
export type ReceiptDetails = z.infer<typeof receiptPatch>;

/** Stores what was read, except where someone has typed a value while the reading ran. */
async function fillFromPicture({ id, fileKey }: Receipt): Promise<Receipt> {
  const read = await request<ReceiptReading>({ url: '/receipts/extract', method: 'POST', body: { fileKey } });
  const typed = await request<Receipt>({ url: `/receipts/${id}` });
  const body: ReceiptDetails = {
    merchant: typed.merchant ? undefined : read.merchant,
    amount: typed.amount === null ? read.amount : undefined,
    currency: typed.currency ? undefined : read.currency,
    date: typed.date ? undefined : read.date,
  };
  return request({ url: `/receipts/${id}`, method: 'PATCH', body });
}

export const receiptsApi = api.injectEndpoints({
  endpoints: (build) => ({
    receipts: build.infiniteQuery<ListPage<Receipt>, { filter?: ReceiptFilter }, Cursor>({
      ...paged('/receipts'),
      providesTags: ['Receipt'],
    }),
    receipt: build.query<Receipt, string>({ query: (id) => `/receipts/${id}`, providesTags: ['Receipt'] }),
    readReceipt: build.mutation<Receipt, Receipt>({
      queryFn: (receipt) => asResult(fillFromPicture(receipt)),
      invalidatesTags: ['Receipt'],
    }),
    updateReceipt: build.mutation<Receipt, ReceiptDetails & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/receipts/${id}`, method: 'PATCH', body }),
      // An expense may start from this receipt before it has been fetched again.
      async onQueryStarted({ id }, { dispatch, queryFulfilled }): Promise<void> {
        const saved = await queryFulfilled.catch(() => undefined);
        if (saved) dispatch(receiptsApi.util.updateQueryData('receipt', id, () => saved.data));
      },
      invalidatesTags: ['Receipt'],
    }),
    deleteReceipt: build.mutation<unknown, string>({
      query: (id) => ({ url: `/receipts/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Receipt'],
    }),
  }),
});

/** Shows a receipt from the outbox at once, then has it read. If reading fails, its details stay blank to be typed. */
export const receiptArrived =
  (receipt: Receipt): ThunkAction<void, { api: ReturnType<typeof api.reducer> }, unknown, UnknownAction> =>
  (dispatch) => {
    dispatch(
      receiptsApi.util.updateQueryData('receipts', {}, ({ pages: [first] }) => {
        if (first && !first.items.some(({ id }) => id === receipt.id)) first.items.unshift(receipt);
      }),
    );
    void inTurn('reading', () =>
      dispatch(receiptsApi.endpoints.readReceipt.initiate(receipt, { fixedCacheKey: receipt.id })),
    );
  };

export const {
  useReceiptsInfiniteQuery,
  useReceiptQuery,
  useReadReceiptMutation,
  useUpdateReceiptMutation,
  useDeleteReceiptMutation,
} = receiptsApi;
