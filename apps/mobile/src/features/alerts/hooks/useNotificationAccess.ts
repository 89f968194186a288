import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { askForNotifications, notificationAccess } from '@/platform/notifications';
import type { AlertAccess } from '@/platform/systemAlert';

/** Looks again whenever the user comes back, since they may have been to the settings. */
export function useNotificationAccess() {
  const [access, setAccess] = useState<AlertAccess>();
  useEffect(() => {
    const look = () => void notificationAccess().then(setAccess);
    look();
    const watch = AppState.addEventListener('change', look);
    return () => watch.remove();
  }, []);
  return { access, ask: () => askForNotifications().then(setAccess) };
}
