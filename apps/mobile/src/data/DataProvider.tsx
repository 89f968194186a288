import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { keepAppForOffline } from '@/platform/offlineShell';
import { api } from './api';
import { isOnline, onConnectionChange } from './connection';
import { followOtherTabs } from './credentials';
import { followOutbox } from './outbox/follow';
import { sendOutbox } from './outbox/send';
import { followSession, restoreSession } from './session';
import { store } from './store';

const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;

/** Restores the session, and refreshes the screen and sends the outbox when the app or the connection comes back. */
export function DataProvider({ children }: { children: ReactNode }) {
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      store.dispatch(state === 'active' ? onFocus() : onFocusLost());
      if (state === 'active') void sendOutbox();
    });
    const stops = [
      () => foreground.remove(),
      onConnectionChange(() => store.dispatch(isOnline() ? onOnline() : onOffline())),
      onConnectionChange(() => isOnline() && void sendOutbox()),
      followOutbox(),
      followOtherTabs(),
      followSession(),
    ];
    void restoreSession().then(keepAppForOffline);
    return () => stops.forEach((stop) => stop());
  }, []);

  return <Provider store={store}>{children}</Provider>;
}
