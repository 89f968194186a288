import type { Vendor, VendorBody, VendorImport, VendorTwinQuery, VendorTwins } from '@payables/domain';
import type { FileToSend } from '@/platform/formFile';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';
import { postFile } from '../postFile';

// Invoices and POs show their vendor's name, and invoices are checked against its bank account.
const AFFECTED = ['Vendor', 'Invoice', 'Order', 'Activity'] as const;

export const vendorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    vendors: build.infiniteQuery<ListPage<Vendor>, { q?: string; limit?: number }, Cursor>({
      ...paged('/vendors'),
      providesTags: ['Vendor'],
    }),
    vendor: build.query<Vendor, string>({ query: (id) => `/vendors/${id}`, providesTags: ['Vendor'] }),
    vendorTwins: build.query<VendorTwins, VendorTwinQuery>({
      query: (params) => ({ url: '/vendors/twins', params }),
      keepUnusedDataFor: 0,
    }),
    sendVendorList: build.mutation<VendorImport, { step: 'preview' | 'import'; file: FileToSend }>({
      queryFn: ({ step, file }) => postFile<VendorImport>(`/vendors/${step}`, file),
      invalidatesTags: (_result, _error, { step }) => (step === 'import' ? ['Vendor'] : []),
    }),
    createVendor: build.mutation<Vendor, VendorBody>({
      query: (body) => ({ url: '/vendors', method: 'POST', body }),
      invalidatesTags: ['Vendor', 'Activity'],
    }),
    updateVendor: build.mutation<Vendor, Partial<VendorBody> & { id: string; active?: boolean }>({
      query: ({ id, ...body }) => ({ url: `/vendors/${id}`, method: 'PATCH', body }),
      invalidatesTags: AFFECTED,
    }),
    settleBankChange: build.mutation<
      Vendor,
      { id: string; decision: 'confirm' | 'decline'; note: string; requestedAt?: string }
    >({
      query: ({ id, decision, ...body }) => ({ url: `/vendors/${id}/bank-change/${decision}`, method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
  }),
});

export const {
  useVendorsInfiniteQuery,
  useVendorQuery,
  useVendorTwinsQuery,
  useSendVendorListMutation,
  useCreateVendorMutation,
  useUpdateVendorMutation,
  useSettleBankChangeMutation,
} = vendorsApi;
