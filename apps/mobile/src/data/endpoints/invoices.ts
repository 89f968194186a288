import type { Invoice, InvoiceBody, InvoiceCheck, InvoicePage, InvoiceQuery } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor } from '../paged';

/** The filters of GET /invoices as they appear in an address, so `status` is comma-separated. */
export type InvoiceFilters = Partial<Record<Exclude<keyof InvoiceQuery, 'limit' | 'cursor'>, string>> & {
  limit?: number;
};

// One invoice's quantities count against its PO, and so against every other invoice on that PO.
const AFFECTED = ['Invoice', 'Order', 'Waiting', 'Dashboard', 'Activity'] as const;

export const invoicesApi = api.injectEndpoints({
  endpoints: (build) => ({
    invoices: build.infiniteQuery<InvoicePage, InvoiceFilters, Cursor>({
      ...paged('/invoices'),
      providesTags: ['Invoice'],
    }),
    invoice: build.query<Invoice, string>({ query: (id) => `/invoices/${id}`, providesTags: ['Invoice'] }),
    checkInvoice: build.query<InvoiceCheck, InvoiceBody & { id?: string }>({
      query: (body) => ({ url: '/invoices/check', method: 'POST', body }),
      keepUnusedDataFor: 0,
    }),
    deleteInvoice: build.mutation<unknown, string>({
      query: (id) => ({ url: `/invoices/${id}`, method: 'DELETE' }),
      invalidatesTags: AFFECTED,
    }),
    voidInvoice: build.mutation<Invoice, { id: string; reason: string }>({
      query: ({ id, ...body }) => ({ url: `/invoices/${id}/void`, method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    applyCredit: build.mutation<Invoice, { id: string; creditNoteId: string; amount: number }>({
      query: ({ id, ...body }) => ({ url: `/invoices/${id}/credits`, method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    takeBackCredit: build.mutation<Invoice, { id: string; creditId: string; reason: string }>({
      query: ({ id, creditId, ...body }) => ({ url: `/invoices/${id}/credits/${creditId}/undo`, method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    requestGoodsReceipt: build.mutation<Invoice, string>({
      query: (id) => ({ url: `/invoices/${id}/request-receipt`, method: 'POST', body: {} }),
      invalidatesTags: ['Invoice', 'Activity'],
    }),
  }),
});

export const {
  useInvoicesInfiniteQuery,
  useInvoiceQuery,
  useCheckInvoiceQuery,
  useDeleteInvoiceMutation,
  useVoidInvoiceMutation,
  useApplyCreditMutation,
  useTakeBackCreditMutation,
  useRequestGoodsReceiptMutation,
} = invoicesApi;
