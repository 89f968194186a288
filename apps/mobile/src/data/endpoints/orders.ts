import type { GoodsReceipt, OrderEvent, OrderSuggestions, PurchaseOrder } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';

/** The filters of GET /purchase-orders, so `status` is comma-separated. */
export type OrderFilters = {
  status?: string;
  delivery?: 'awaited' | 'late';
  q?: string;
  vendorId?: string;
  limit?: number;
};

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
    answerProposal: build.mutation<PurchaseOrder, { id: string; date: string; accept: boolean }>({
      query: ({ id, ...body }) => ({ url: `/purchase-orders/${id}/proposal`, method: 'POST', body }),
      invalidatesTags: ['Order', 'Dashboard', 'Activity'],
    }),
    shareAttachment: build.mutation<PurchaseOrder, { id: string; receiptId: string; shared: boolean }>({
      query: ({ id, receiptId, ...body }) => ({
        url: `/purchase-orders/${id}/attachments/${receiptId}`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['Order', 'Activity'],
    }),
    orderTimeline: build.query<{ items: OrderEvent[] }, string>({
      query: (id) => `/purchase-orders/${id}/timeline`,
      providesTags: ['Order', 'Invoice'],
    }),
    /** By vendor; with none, only the address. */
    orderSuggestions: build.query<OrderSuggestions, string>({
      query: (vendorId) => `/purchase-orders/suggestions${vendorId && `?vendorId=${vendorId}`}`,
      providesTags: ['Order'],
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
  useAnswerProposalMutation,
  useShareAttachmentMutation,
  useOrderTimelineQuery,
  useOrderSuggestionsQuery,
  useGoodsReceiptsInfiniteQuery,
} = ordersApi;
