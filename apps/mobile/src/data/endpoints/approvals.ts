import {
  ITEM_PATHS,
  type Activity,
  type Approvable,
  type BulkResult,
  type ItemKind,
  type WaitingItem,
  TotalledPage,
} from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';

export type ItemRef = { kind: ItemKind; id: string };
/** A decision names the version that the approver saw. */
export type SeenItem = ItemRef & { version: number };

const pathOf = ({ kind, id }: ItemRef) => `${ITEM_PATHS[kind]}/${id}`;

const post = (item: ItemRef, action: string, body = {}) => ({
  url: `${pathOf(item)}/${action}`,
  method: 'POST' as const,
  body,
});

// These are refreshed after a refusal too, so a stale version is replaced by the one that is now true.
const AFFECTED = ['Invoice', 'Order', 'Expense', 'Receipt', 'Waiting', 'Dashboard', 'Alert', 'Activity'] as const;

const approvalsApi = api.injectEndpoints({
  endpoints: (build) => ({
    waiting: build.infiniteQuery<TotalledPage<WaitingItem>, void, Cursor>({
      ...paged('/approvals'),
      providesTags: ['Waiting'],
    }),
    longestWaiting: build.query<ListPage<WaitingItem>, void>({
      query: () => ({ url: '/approvals', params: { limit: 2 } }),
    }),
    submitItem: build.mutation<Approvable, ItemRef>({
      query: (item) => post(item, 'submit'),
      invalidatesTags: AFFECTED,
    }),
    recallItem: build.mutation<Approvable, ItemRef>({
      query: (item) => post(item, 'recall'),
      invalidatesTags: AFFECTED,
    }),
    approveItem: build.mutation<Approvable, SeenItem & { overrideReason?: string }>({
      query: ({ version, overrideReason, ...item }) => post(item, 'approve', { version, overrideReason }),
      invalidatesTags: AFFECTED,
    }),
    rejectItem: build.mutation<Approvable, SeenItem & { reason: string }>({
      query: ({ version, reason, ...item }) => post(item, 'reject', { version, reason }),
      invalidatesTags: AFFECTED,
    }),
    approveMany: build.mutation<BulkResult, SeenItem[]>({
      query: (items) => ({ url: '/approvals/approve', method: 'POST', body: { items } }),
      invalidatesTags: AFFECTED,
    }),
    itemActivity: build.infiniteQuery<ListPage<Activity>, ItemRef, Cursor>({
      ...paged((item: ItemRef) => ({ url: `${pathOf(item)}/activity` })),
      providesTags: ['Activity'],
    }),
    addComment: build.mutation<Activity, ItemRef & { body: string }>({
      query: ({ body, ...item }) => post(item, 'comments', { body }),
      invalidatesTags: ['Activity'],
    }),
  }),
});

export const {
  useWaitingInfiniteQuery,
  useLazyLongestWaitingQuery,
  useSubmitItemMutation,
  useRecallItemMutation,
  useApproveItemMutation,
  useRejectItemMutation,
  useApproveManyMutation,
  useItemActivityInfiniteQuery,
  useAddCommentMutation,
} = approvalsApi;
