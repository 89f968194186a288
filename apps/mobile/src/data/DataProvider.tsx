import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { api } from './api';
import { isOnline, onConnectionChange } from './connection';
import { followOtherTabs } from './credentials';
import { followSession, restoreSession } from './session';
import { store } from './store';

const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;

/** Restores the session, and refreshes what is on screen when the app or the connection comes back. */
export function DataProvider({ children }: { children: ReactNode }) {
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      store.dispatch(state === 'active' ? onFocus() : onFocusLost());
    });
    const stops = [
      () => foreground.remove(),
      onConnectionChange(() => store.dispatch(isOnline() ? onOnline() : onOffline())),
      followOtherTabs(),
      followSession(),
    ];
    void restoreSession();
    return () => stops.forEach((stop) => stop());
  }, []);

  return <Provider store={store}>{children}</Provider>;
}
