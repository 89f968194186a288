import type { Payment, RestoreReview } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';
import { MONEY_TAGS } from './payments';

export const { useRestoreReviewQuery, usePaymentsInFlightInfiniteQuery, useResumeSendingMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      restoreReview: build.query<RestoreReview, void>({ query: () => '/restore-review', providesTags: ['Payment'] }),
      paymentsInFlight: build.infiniteQuery<ListPage<Payment>, void, Cursor>({
        ...paged<void>(() => ({ url: '/payments', params: { status: 'scheduled,processing' } })),
        providesTags: ['Payment'],
      }),
      resumeSending: build.mutation<RestoreReview, { pin: string }>({
        query: (body) => ({ url: '/restore-review/confirm', method: 'POST', body }),
        invalidatesTags: MONEY_TAGS,
      }),
    }),
  });
