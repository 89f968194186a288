import { AppState, type AppStateStatus } from 'react-native';

/** Replaces the preset's AppState, which never changes. The function returned moves the app in and out of view. */
export function controlAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (state: AppStateStatus) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}
