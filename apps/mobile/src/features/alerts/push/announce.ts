import { ALERTS_SCREEN, alertScreen, type Notification } from '@payables/domain';
import { raiseNotification } from '@/platform/notifications';

const MOST_SINGLY = 3;

/** Raises a notification for each unread alert, or one for them all if there are many. */
export async function announce(alerts: Notification[], allUnread: number): Promise<void> {
  const unread = alerts.filter(({ read }) => !read);
  if (unread.length > MOST_SINGLY) {
    const body = [...new Set(unread.map(({ title }) => title))].slice(0, MOST_SINGLY).join(', ');
    return raiseNotification({ title: `${allUnread} unread alerts`, body, link: ALERTS_SCREEN });
  }
  for (const alert of unread)
    await raiseNotification({ title: alert.title, body: alert.body, link: alertScreen(alert), alertId: alert.id });
}
