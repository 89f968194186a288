import type {
  CashEntryPage,
  CashEntryQuery,
  Forecast,
  ForecastQuery,
  ExpectedInflow,
  InflowBody,
  ListPage,
  MinimumBody,
  Planning,
} from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor } from '../paged';

export type CashListFilters = Omit<CashEntryQuery, 'limit' | 'cursor'> & { of?: 'discounts' };

const CASH_TAGS = ['Dashboard', 'Invoice', 'Order', 'Vendor', 'Expense', 'Payment'] as const;

export const {
  useForecastQuery,
  useCashListInfiniteQuery,
  usePlanningQuery,
  useSetMinimumMutation,
  useInflowsQuery,
  useSaveInflowMutation,
  useRemoveInflowMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    forecast: build.query<Forecast, ForecastQuery>({
      query: (params) => ({ url: '/forecast', params }),
      providesTags: CASH_TAGS,
    }),
    cashList: build.infiniteQuery<CashEntryPage, CashListFilters, Cursor>({
      ...paged<CashListFilters>(({ of, ...params }) => ({ url: of ? '/discounts' : '/forecast/entries', params })),
      providesTags: CASH_TAGS,
    }),
    planning: build.query<Planning, ForecastQuery>({
      query: (params) => ({ url: '/forecast/plan', params }),
      providesTags: CASH_TAGS,
    }),
    setMinimum: build.mutation<MinimumBody, MinimumBody>({
      query: (body) => ({ url: '/forecast/minimum', method: 'PUT', body }),
      invalidatesTags: ['Dashboard'],
    }),
    inflows: build.query<ListPage<ExpectedInflow>, void>({
      query: () => ({ url: '/inflows', params: { limit: 200 } }),
      providesTags: ['Dashboard'],
    }),
    saveInflow: build.mutation<ExpectedInflow, InflowBody & { id?: string }>({
      query: ({ id, ...body }) => ({ url: id ? `/inflows/${id}` : '/inflows', method: id ? 'PUT' : 'POST', body }),
      invalidatesTags: ['Dashboard'],
    }),
    removeInflow: build.mutation<unknown, string>({
      query: (id) => ({ url: `/inflows/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Dashboard'],
    }),
  }),
});
