import type { Receipt, ReceiptReading, receiptBody, receiptPatch } from '@payables/domain';
import type * as z from 'zod';
import { api } from '../api';
import { toFailure } from '../failure';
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
    date: typed.date ? undefined : read.date,
  };
  return request({ url: `/receipts/${id}`, method: 'PATCH', body });
}

const receiptsApi = api.injectEndpoints({
  endpoints: (build) => ({
    receipts: build.infiniteQuery<ListPage<Receipt>, { filter?: ReceiptFilter }, Cursor>({
      ...paged('/receipts'),
      providesTags: ['Receipt'],
    }),
    receipt: build.query<Receipt, string>({ query: (id) => `/receipts/${id}`, providesTags: ['Receipt'] }),
    createReceipt: build.mutation<Receipt, z.infer<typeof receiptBody>>({
      query: (body) => ({ url: '/receipts', method: 'POST', body }),
      invalidatesTags: ['Receipt'],
    }),
    readReceipt: build.mutation<Receipt, Receipt>({
      queryFn: (receipt) =>
        fillFromPicture(receipt).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: toFailure(error) }),
        ),
      invalidatesTags: ['Receipt'],
    }),
    updateReceipt: build.mutation<Receipt, ReceiptDetails & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/receipts/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Receipt'],
    }),
    deleteReceipt: build.mutation<unknown, string>({
      query: (id) => ({ url: `/receipts/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Receipt'],
    }),
  }),
});

export const {
  useReceiptsInfiniteQuery,
  useReceiptQuery,
  useCreateReceiptMutation,
  useReadReceiptMutation,
  useUpdateReceiptMutation,
  useDeleteReceiptMutation,
} = receiptsApi;
