import type { FileToSend } from '@/platform/formFile';
import type {
  CardEntry,
  CardReceipt,
  CardTransaction,
  PairCandidate,
  StatementFields,
  StatementResult,
} from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';
import { postFile } from '../postFile';

export type CardFilter = 'unpaired' | 'paired';
export type StatementUpload = { step: 'preview' | 'import'; file: FileToSend; fields: StatementFields };

const PATH = '/card-transactions';
const invalidatesTags = ['Card'] as const;

export const {
  useChargesInfiniteQuery,
  useCandidatesQuery,
  usePairedReceiptQuery,
  useEnterChargeMutation,
  useDeleteChargeMutation,
  usePairChargeMutation,
  useSendStatementMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    charges: build.infiniteQuery<ListPage<CardTransaction>, { filter?: CardFilter }, Cursor>({
      ...paged(PATH),
      providesTags: ['Card'],
    }),
    candidates: build.query<{ items: PairCandidate[] }, string>({
      query: (id) => `${PATH}/${id}/suggestions`,
      providesTags: ['Card', 'Receipt'],
      keepUnusedDataFor: 0,
    }),
    pairedReceipt: build.query<CardReceipt, string>({
      query: (id) => `${PATH}/${id}/receipt`,
      providesTags: ['Receipt'],
      keepUnusedDataFor: 0,
    }),
    enterCharge: build.mutation<CardTransaction, CardEntry>({
      query: (body) => ({ url: PATH, method: 'POST', body }),
      invalidatesTags,
    }),
    deleteCharge: build.mutation<unknown, string>({
      query: (id) => ({ url: `${PATH}/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
    pairCharge: build.mutation<CardTransaction, { id: string; receiptId?: string }>({
      query: ({ id, receiptId }) => ({
        url: `${PATH}/${id}/${receiptId ? 'pair' : 'unpair'}`,
        method: 'POST',
        body: { receiptId },
      }),
      invalidatesTags: [...invalidatesTags, 'Expense'],
    }),
    sendStatement: build.mutation<StatementResult, StatementUpload>({
      queryFn: ({ step, file, fields }) => postFile<StatementResult>(`${PATH}/${step}`, file, fields),
      invalidatesTags: (_result, _error, { step }) => (step === 'import' ? invalidatesTags : []),
    }),
  }),
});
