import type { NotificationPage } from '@payables/domain';
import { useEffect } from 'react';
import { api, request, store, useMe } from '@/data';
import { alertsApi, useLatestAlertQuery, useReadAlertMutation } from '@/data/endpoints/alerts';
import { holdLink } from '@/navigation/heldLink';
import { clearNotifications, onNotificationTap } from '@/platform/notifications';
import { outdatedBy } from '../push/outdatedBy';
import { pollingChannel } from '../push/pollingChannel';

const AFRESH = { subscribe: false, forceRefetch: true };

const channel = pollingChannel({
  // Through the cache, where the bell reads its count.
  newest: () => store.dispatch(alertsApi.endpoints.latestAlert.initiate(undefined, AFRESH)).unwrap(),
  recent: () => request<NotificationPage>({ url: '/notifications', params: { limit: 200 } }),
});

/** Alerts that came together refresh each screen once. */
function refreshOnMessage(): () => void {
  const outdated = new Set<ReturnType<typeof outdatedBy>[number]>();
  function refresh() {
    store.dispatch(api.util.invalidateTags([...outdated]));
    outdated.clear();
  }
  return channel.onMessage((alert) => {
    if (outdated.size === 0) queueMicrotask(refresh);
    outdatedBy(alert).forEach((tag) => outdated.add(tag));
  });
}

/** Follows the signed-in user's alerts. While `discreet`, none is put on the screen. */
export function usePush({ discreet }: { discreet: boolean }): void {
  const { id: userId, pushEnabled } = useMe().user;
  const [read] = useReadAlertMutation();
  useLatestAlertQuery(undefined, { refetchOnFocus: false, refetchOnReconnect: false, selectFromResult: () => ({}) });

  useEffect(() => channel.setEnabled(pushEnabled && !discreet), [pushEnabled, discreet]);

  useEffect(() => {
    const stops = [
      refreshOnMessage(),
      channel.register(),
      onNotificationTap(({ link, alertId }) => {
        if (alertId) void read(alertId);
        holdLink(link);
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      // The next person to sign in must not find them.
      void clearNotifications();
    };
  }, [userId, read]);
}
