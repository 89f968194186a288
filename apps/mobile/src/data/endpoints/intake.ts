import type { IntakeAddress, Invoice, Review, ReviewPage } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor } from '../paged';

export const intakeApi = api.injectEndpoints({
  endpoints: (build) => ({
    toReview: build.infiniteQuery<ReviewPage, void, Cursor>({ ...paged('/intake'), providesTags: ['Invoice'] }),
    reviewCounts: build.query<ReviewPage, void>({ query: () => '/intake?limit=1', providesTags: ['Invoice'] }),
    review: build.query<Review, string>({ query: (id) => `/intake/${id}` }),
    readAgain: build.mutation<Invoice, string>({
      query: (id) => ({ url: `/intake/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Invoice'],
    }),
    intakeAddress: build.query<IntakeAddress, void>({ query: () => '/intake/address', providesTags: ['Company'] }),
    replaceIntakeAddress: build.mutation<IntakeAddress, void>({
      query: () => ({ url: '/intake/address', method: 'POST' }),
      invalidatesTags: ['Company'],
    }),
  }),
});

export const {
  useToReviewInfiniteQuery,
  useReviewCountsQuery,
  useLazyReviewQuery,
  useReadAgainMutation,
  useIntakeAddressQuery,
  useReplaceIntakeAddressMutation,
} = intakeApi;
