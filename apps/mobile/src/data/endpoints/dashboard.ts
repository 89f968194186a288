import type { Dashboard, Horizon, ListPage, PurchaseOrder } from '@payables/domain';
import { api } from '../api';

export const { useDashboardQuery, useExpectedDeliveriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    dashboard: build.query<Dashboard, Horizon>({
      query: (horizon) => ({ url: '/dashboard', params: { horizon } }),
      providesTags: ['Dashboard', 'Invoice', 'Order', 'Vendor', 'Waiting', 'User', 'Payment'],
    }),
    expectedDeliveries: build.query<ListPage<PurchaseOrder>, void>({
      query: () => ({ url: '/purchase-orders', params: { status: 'approved,sent,partially_received', limit: 5 } }),
      providesTags: ['Order'],
    }),
  }),
});
