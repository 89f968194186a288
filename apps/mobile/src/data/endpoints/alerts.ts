import type { Notification, NotificationPage } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor } from '../paged';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    alerts: build.infiniteQuery<NotificationPage, void, Cursor>({
      ...paged<void>('/notifications'),
      providesTags: ['Alert'],
    }),
    /** The newest alert and the unread count: small enough to poll. */
    latestAlert: build.query<NotificationPage, void>({
      query: () => ({ url: '/notifications', params: { limit: 1 } }),
      providesTags: ['Alert'],
    }),
    readAlert: build.mutation<Notification, string>({
      query: (id) => ({ url: `/notifications/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Alert'],
    }),
    readAllAlerts: build.mutation<unknown, void>({
      query: () => ({ url: '/notifications/read', method: 'POST' }),
      invalidatesTags: ['Alert'],
    }),
  }),
});

export const { useAlertsInfiniteQuery, useLatestAlertQuery, useReadAlertMutation, useReadAllAlertsMutation } =
  alertsApi;
