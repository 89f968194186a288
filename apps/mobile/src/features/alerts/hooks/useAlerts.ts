import type { Notification } from '@payables/domain';
import { router } from 'expo-router';
import { showFailure } from '@/data';
import { useAlertsInfiniteQuery, useReadAlertMutation, useReadAllAlertsMutation } from '@/data/endpoints/alerts';
import { openRecord } from '@/navigation';

export function useAlerts() {
  const query = useAlertsInfiniteQuery();
  const [read] = useReadAlertMutation();
  const [readAll] = useReadAllAlertsMutation();
  return {
    query,
    hasUnread: (query.data?.pages[0]?.unread ?? 0) > 0,
    markAllRead: () =>
      readAll()
        .unwrap()
        .catch((error) => showFailure(error)),
    open: (alert: Notification) => {
      if (!alert.read) void read(alert.id);
      if (alert.kind === 'receipt.requested') router.push({ pathname: '/order/receive', params: { id: alert.refId } });
      else openRecord(alert.refType, alert.refId);
    },
  };
}
