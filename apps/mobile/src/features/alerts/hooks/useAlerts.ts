import { alertScreen, ALERTS_SCREEN, type Notification } from '@payables/domain';
import { router, type Href } from 'expo-router';
import { showFailure, useMe } from '@/data';
import { useAlertsInfiniteQuery, useReadAlertMutation, useReadAllAlertsMutation } from '@/data/endpoints/alerts';
import { useNotificationAccess } from './useNotificationAccess';

export function useAlerts() {
  const query = useAlertsInfiniteQuery();
  const [read] = useReadAlertMutation();
  const [readAll] = useReadAllAlertsMutation();
  const { access, ask } = useNotificationAccess();
  const { pushEnabled } = useMe().user;
  return {
    query,
    // A refusal is respected here. Only the settings screen brings it up again.
    mayAsk: pushEnabled && access === 'askable',
    ask,
    hasUnread: (query.data?.pages[0]?.unread ?? 0) > 0,
    markAllRead: () =>
      readAll()
        .unwrap()
        .catch((error) => showFailure(error)),
    open: (alert: Notification) => {
      if (!alert.read) void read(alert.id);
      const screen = alertScreen(alert);
      if (screen !== ALERTS_SCREEN) router.push(screen as Href);
    },
  };
}
