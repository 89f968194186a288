import type { AlertAccess, AlertTap, SystemAlert } from './systemAlert';

const ACCESS = { granted: 'allowed', default: 'askable', denied: 'denied' } as const;

const shown = new Set<Notification>();
const listeners = new Set<(tap: AlertTap) => void>();

/** A page's own notifications need HTTPS and a computer: phone browsers lack them, or throw on making one. */
const isSupported = () => isSecureContext && 'Notification' in window && !/Android/.test(navigator.userAgent);

export const notificationAccess = async (): Promise<AlertAccess> =>
  isSupported() ? ACCESS[Notification.permission] : 'unsupported';

export const askForNotifications = async (): Promise<AlertAccess> =>
  isSupported() ? ACCESS[await Notification.requestPermission()] : 'unsupported';

/** Does nothing unless notifications are allowed. */
export async function raiseNotification({ title, body, ...tap }: SystemAlert): Promise<void> {
  if ((await notificationAccess()) !== 'allowed') return;
  // Each open tab raises it, and the tag makes them one.
  const notification = new Notification(title, { body, tag: tap.alertId ?? tap.link });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    listeners.forEach((listener) => listener(tap));
  };
}

export function onNotificationTap(listener: (tap: AlertTap) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const clearNotifications = async (): Promise<void> => shown.forEach((notification) => notification.close());
