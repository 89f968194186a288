import type {
  Aging,
  Entries,
  EntriesFilter,
  OpenItems,
  OpenItemsFilter,
  ReportPeriodFilter,
  RollForward,
  Spend,
  Unbilled,
} from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor } from '../paged';

const providesTags = ['Invoice', 'Payment', 'Order'] as const;

export const {
  useAgingQuery,
  useOpenItemsInfiniteQuery,
  useUnbilledInfiniteQuery,
  useRollForwardQuery,
  useEntriesInfiniteQuery,
  useSpendQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    aging: build.query<Aging, { asOf: string }>({
      query: (params) => ({ url: '/reports/aging', params }),
      providesTags,
    }),
    openItems: build.infiniteQuery<OpenItems, OpenItemsFilter, Cursor>({
      ...paged('/reports/open-items'),
      providesTags,
    }),
    unbilled: build.infiniteQuery<Unbilled, { asOf: string }, Cursor>({ ...paged('/reports/unbilled'), providesTags }),
    rollForward: build.query<RollForward, ReportPeriodFilter>({
      query: (params) => ({ url: '/reports/roll-forward', params }),
      providesTags,
    }),
    entries: build.infiniteQuery<Entries, EntriesFilter, Cursor>({ ...paged('/reports/entries'), providesTags }),
    spend: build.query<Spend, ReportPeriodFilter>({
      query: (params) => ({ url: '/reports/spend', params }),
      providesTags,
    }),
  }),
});
