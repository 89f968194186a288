import type { GoodsReceipt, PurchaseOrder } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';

/** The filters of GET /purchase-orders, so `status` is comma-separated. */
export type OrderFilters = { status?: string; q?: string; vendorId?: string; limit?: number };

// A delivery or a revision runs the match of the PO's invoices again.
const AFFECTED = ['Order', 'Invoice', 'Receipt', 'Waiting', 'Dashboard', 'Activity'] as const;

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery<ListPage<PurchaseOrder>, OrderFilters, Cursor>({
      ...paged('/purchase-orders'),
      providesTags: ['Order'],
    }),
    order: build.query<PurchaseOrder, string>({ query: (id) => `/purchase-orders/${id}`, providesTags: ['Order'] }),
    endOrder: build.mutation<PurchaseOrder, { id: string; ending: 'cancel' | 'close'; reason: string }>({
      query: ({ id, ending, reason }) => ({
        url: `/purchase-orders/${id}/${ending}`,
        method: 'POST',
        body: { reason },
      }),
      invalidatesTags: AFFECTED,
    }),
    changePortalLink: build.mutation<PurchaseOrder, { id: string; step: 'send' | 'revoke-link' }>({
      query: ({ id, step }) => ({ url: `/purchase-orders/${id}/${step}`, method: 'POST' }),
      invalidatesTags: ['Order', 'Dashboard', 'Activity'],
    }),
    goodsReceipts: build.infiniteQuery<ListPage<GoodsReceipt>, { poId: string }, Cursor>({
      ...paged('/goods-receipts'),
      providesTags: ['Order'],
    }),
  }),
});

export const {
  useOrdersInfiniteQuery,
  useOrderQuery,
  useEndOrderMutation,
  useChangePortalLinkMutation,
  useGoodsReceiptsInfiniteQuery,
} = ordersApi;
