import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { toFailure, type ApiFailure } from './failure';
import { request, type ApiRequest } from './request';

/** What RTK Query wants of a query's function. */
export const asResult = <Data>(work: Promise<Data>) =>
  work.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toFailure(error) }),
  );

const baseQuery: BaseQueryFn<ApiRequest | string, unknown, ApiFailure> = (call, { signal }) =>
  asResult(request(typeof call === 'string' ? { url: call } : call, { signal }));

/** Puts entries, by their cache keys, into the cache. */
export const answersRestored = createAction<Record<string, object>>('cache/restored');

/** Each file in endpoints/ adds its feature's routes to this. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Invoice',
    'Order',
    'Vendor',
    'Expense',
    'Receipt',
    'Card',
    'Waiting',
    'Dashboard',
    'Alert',
    'Me',
    'User',
    'Company',
    'Activity',
    'Payment',
    'Pin',
    'Ticket',
  ],
  // Colleagues change the same records, so a screen shows what it has and asks again.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    answersRestored.match(action) ? ({ queries: action.payload, mutations: {}, provided: {} } as never) : undefined,
  endpoints: () => ({}),
});
