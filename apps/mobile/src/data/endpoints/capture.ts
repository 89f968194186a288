import type { InvoiceReading, MediaInfo } from '@payables/domain';
import { api, asResult } from '../api';
import { request } from '../request';

const READING_TIMEOUT_MS = 20_000;

const captureApi = api.injectEndpoints({
  endpoints: (build) => ({
    mediaInfo: build.query<MediaInfo, string>({ query: (fileKey) => `/media/${fileKey}/info` }),
    readInvoice: build.mutation<InvoiceReading, string>({
      queryFn: (fileKey, { signal }) =>
        asResult(
          request<InvoiceReading>(
            { url: '/invoices/extract', method: 'POST', body: { fileKey } },
            { signal, timeout: READING_TIMEOUT_MS },
          ),
        ),
    }),
  }),
});

export const { useMediaInfoQuery, useReadInvoiceMutation } = captureApi;
