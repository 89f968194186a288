// Local notifications only. No push token is ever asked for, so the library calls no server.
import * as Notifications from 'expo-notifications';
import type { AlertAccess, AlertTap, SystemAlert } from './systemAlert';

const CHANNEL = 'alerts';

// With no handler, nothing is shown while the app is open. Without the sound, Android shows no banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function openChannel(): Promise<void> {
  if (process.env.EXPO_OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Alerts', importance });
}

// Android 13 says `denied` before it has asked, so only `canAskAgain` tells that from a refusal.
const accessOf = ({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): AlertAccess =>
  status === 'granted' ? 'allowed' : canAskAgain ? 'askable' : 'denied';

export const notificationAccess = async (): Promise<AlertAccess> => accessOf(await Notifications.getPermissionsAsync());

export async function askForNotifications(): Promise<AlertAccess> {
  await openChannel();
  return accessOf(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
}

/** Does nothing unless notifications are allowed. */
export async function raiseNotification({ title, body, ...data }: SystemAlert): Promise<void> {
  if ((await notificationAccess()) !== 'allowed') return;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

/** Hears each tap once, including the one that started the app. */
export function onNotificationTap(listener: (tap: AlertTap) => void): () => void {
  function hear(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data as AlertTap);
  }
  hear(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(hear);
  return () => taps.remove();
}

export const clearNotifications = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
