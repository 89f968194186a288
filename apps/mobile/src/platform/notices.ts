import Toast from 'react-native-toast-message';

let latest: { type: string; text1: string; until: number } | undefined;

function show(type: string, text1: string, visibilityTime: number): void {
  latest = { type, text1, until: Date.now() + visibilityTime };
  Toast.show({ type, text1, visibilityTime });
}

export const flash = {
  success: (message: string) => show('success', message, 2500),
  error: (message: string) => show('error', message, 6000),
};

/** A toast raised inside a sheet would close with it. This shows it on the page for the time that it has left. */
export function carryToastOver(): void {
  const left = (latest?.until ?? 0) - Date.now();
  if (latest && left > 0) show(latest.type, latest.text1, left);
}
