import type {
  Activity,
  AttentionTotals,
  BankFile,
  BankReportResult,
  Payable,
  Payment,
  PaymentAttention,
  PaymentRun,
  PaymentStatus,
  PinState,
  Remittance,
  SourceAccount,
  SourceAccountBody,
  SourceAccountPatch,
  StaffBank,
  StandInOutcome,
  bankFileBody,
  bankFileQuery,
  pinBody,
  resolveBody,
  staffBankBody,
  TotalledPage,
} from '@payables/domain';
import type * as z from 'zod';
import type { FileToSend } from '@/platform/formFile';
import { api, asResult } from '../api';
import { paged, readAll, type Cursor, type ListPage } from '../paged';
import { postFile } from '../postFile';

/** What changes when money moves. */
export const MONEY_TAGS = ['Payment', 'Invoice', 'Order', 'Expense', 'Dashboard', 'Activity', 'Alert'] as const;

export type PaymentFilters = {
  status?: PaymentStatus;
  sourceId?: string;
  bankFileId?: string;
  attention?: PaymentAttention;
  q?: string;
};

export const {
  usePayablesQuery,
  usePaymentsInfiniteQuery,
  usePaymentQuery,
  usePayRunMutation,
  useCancelPaymentMutation,
  useReleasePaymentMutation,
  useResolvePaymentMutation,
  useSourceAccountsQuery,
  useAddSourceAccountMutation,
  useEditSourceAccountMutation,
  useBankFilesInfiniteQuery,
  useBankFilePreviewQuery,
  useExportBankFileMutation,
  useResolveBankFileMutation,
  useImportBankReportMutation,
  usePinStateQuery,
  useSetPinMutation,
  useStaffBankQuery,
  useSetMyBankMutation,
  useSettleStaffBankMutation,
  useBankHistoryInfiniteQuery,
  usePaymentAttentionQuery,
  useRemittanceQuery,
  useSendRemittanceMutation,
  useAdvanceClockMutation,
  useStandInBankQuery,
  useSetStandInBankMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // Read whole, so that "select all due" means all.
    payables: build.query<Payable[], void>({
      queryFn: () => asResult(readAll<Payable>('/payables')),
      providesTags: ['Payment', 'Invoice', 'Order', 'Expense', 'Vendor'],
    }),
    payments: build.infiniteQuery<TotalledPage<Payment>, PaymentFilters, Cursor>({
      ...paged<PaymentFilters>('/payments'),
      providesTags: ['Payment'],
    }),
    payment: build.query<Payment, string>({ query: (id) => `/payments/${id}`, providesTags: ['Payment'] }),
    paymentAttention: build.query<AttentionTotals, void>({
      query: () => '/payments/attention',
      providesTags: ['Payment'],
    }),
    remittance: build.query<Remittance, string>({
      query: (id) => `/payments/${id}/remittance`,
      providesTags: ['Payment'],
    }),
    sendRemittance: build.mutation<Remittance, string>({
      query: (id) => ({ url: `/payments/${id}/remittance`, method: 'POST' }),
      invalidatesTags: ['Payment'],
    }),
    payRun: build.mutation<{ payments: Payment[] }, PaymentRun & { pin: string }>({
      query: (body) => ({ url: '/payment-runs', method: 'POST', body }),
      invalidatesTags: MONEY_TAGS,
    }),
    cancelPayment: build.mutation<Payment, { id: string; reason: string }>({
      query: ({ id, ...body }) => ({ url: `/payments/${id}/cancel`, method: 'POST', body }),
      invalidatesTags: MONEY_TAGS,
    }),
    releasePayment: build.mutation<Payment, { id: string; pin: string }>({
      query: ({ id, ...body }) => ({ url: `/payments/${id}/release`, method: 'POST', body }),
      invalidatesTags: MONEY_TAGS,
    }),
    resolvePayment: build.mutation<Payment, { id: string } & z.infer<typeof resolveBody>>({
      query: ({ id, ...body }) => ({ url: `/payments/${id}/resolve`, method: 'POST', body }),
      invalidatesTags: MONEY_TAGS,
    }),
    sourceAccounts: build.query<SourceAccount[], void>({
      queryFn: () => asResult(readAll<SourceAccount>('/source-accounts')),
      providesTags: ['Payment'],
    }),
    addSourceAccount: build.mutation<SourceAccount, SourceAccountBody>({
      query: (body) => ({ url: '/source-accounts', method: 'POST', body }),
      invalidatesTags: ['Payment'],
    }),
    editSourceAccount: build.mutation<SourceAccount, { id: string } & SourceAccountPatch>({
      query: ({ id, ...body }) => ({ url: `/source-accounts/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Payment'],
    }),
    bankFiles: build.infiniteQuery<ListPage<BankFile>, void, Cursor>({
      ...paged<void>('/bank-files'),
      providesTags: ['Payment'],
    }),
    bankFilePreview: build.query<{ payments: Payment[] }, z.infer<typeof bankFileQuery>>({
      query: (params) => ({ url: '/bank-files/preview', params }),
      providesTags: ['Payment'],
    }),
    exportBankFile: build.mutation<BankFile, z.infer<typeof bankFileBody>>({
      query: (body) => ({ url: '/bank-files', method: 'POST', body }),
      invalidatesTags: MONEY_TAGS,
    }),
    resolveBankFile: build.mutation<BankFile, { id: string } & z.infer<typeof resolveBody>>({
      query: ({ id, ...body }) => ({ url: `/bank-files/${id}/resolve`, method: 'POST', body }),
      invalidatesTags: MONEY_TAGS,
    }),
    importBankReport: build.mutation<BankReportResult, FileToSend>({
      queryFn: (file) => postFile<BankReportResult>('/bank-reports', file),
      invalidatesTags: MONEY_TAGS,
    }),
    pinState: build.query<PinState, void>({ query: () => '/me/pin', providesTags: ['Pin'] }),
    setPin: build.mutation<PinState, z.infer<typeof pinBody>>({
      query: (body) => ({ url: '/me/pin', method: 'PUT', body }),
      invalidatesTags: ['Pin'],
    }),
    staffBank: build.query<StaffBank, string | undefined>({
      query: (id) => (id ? `/users/${id}/bank` : '/me/bank'),
      providesTags: ['Payment'],
    }),
    setMyBank: build.mutation<StaffBank, z.infer<typeof staffBankBody>>({
      query: (body) => ({ url: '/me/bank', method: 'PUT', body }),
      invalidatesTags: ['Payment'],
    }),
    settleStaffBank: build.mutation<
      StaffBank,
      { id: string; decision: 'confirm' | 'decline'; note: string; requestedAt: string }
    >({
      query: ({ id, decision, ...body }) => ({ url: `/users/${id}/bank-change/${decision}`, method: 'POST', body }),
      invalidatesTags: ['Payment'],
    }),
    /** The argument is the holder's path: `/vendors/7`, `/users/7` or `/me`. */
    bankHistory: build.infiniteQuery<ListPage<Activity>, string, Cursor>({
      ...paged<string>((holder) => ({ url: `${holder}/bank-history` })),
      providesTags: ['Payment', 'Vendor'],
    }),
    advanceClock: build.mutation<{ today: string }, number>({
      query: (advanceDays) => ({ url: '/demo/clock', method: 'POST', body: { advanceDays } }),
      invalidatesTags: [...MONEY_TAGS, 'Me', 'Company', 'Pin', 'Waiting', 'Order'],
    }),
    standInBank: build.query<{ outcome: StandInOutcome }, void>({
      query: () => '/demo/provider',
      providesTags: ['Payment'],
    }),
    setStandInBank: build.mutation<unknown, StandInOutcome>({
      query: (outcome) => ({ url: '/demo/provider', method: 'PUT', body: { outcome } }),
      invalidatesTags: ['Payment'],
    }),
  }),
});
