import { appendFile, type FileToSend } from '@/platform/formFile';
import type { CardEntry, CardTransaction, PairCandidate, StatementFields, StatementResult } from '@payables/domain';
import { api } from '../api';
import { toFailure } from '../failure';
import { paged, type Cursor, type ListPage } from '../paged';
import { request } from '../request';

export type CardFilter = 'unpaired' | 'paired';
export type StatementUpload = { step: 'preview' | 'import'; file: FileToSend; fields: StatementFields };

const PATH = '/card-transactions';
const invalidatesTags = ['Card'] as const;

async function sendStatement({ step, file, fields }: StatementUpload) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) body.append(name, value);
  await appendFile(body, 'file', file);
  return request<StatementResult>(
    { url: `${PATH}/${step}`, method: 'POST', body },
    { identity: file.uri + JSON.stringify(fields) },
  );
}

export const {
  useChargesInfiniteQuery,
  useCandidatesQuery,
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
      invalidatesTags,
    }),
    sendStatement: build.mutation<StatementResult, StatementUpload>({
      queryFn: (upload) =>
        sendStatement(upload).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: toFailure(error) }),
        ),
      invalidatesTags: (_result, _error, { step }) => (step === 'import' ? invalidatesTags : []),
    }),
  }),
});
