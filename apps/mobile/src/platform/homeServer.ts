import Constants from 'expo-constants';

/** The address built into the app, else the computer that serves it in development. */
export function homeServer(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${developmentHost ?? 'localhost'}:4000`;
}
