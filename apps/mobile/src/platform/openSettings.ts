import { openSettings as openAppSettings } from 'expo-linking';

/** Opens this app's page in the system settings. False when the caller has to explain the way there instead. */
export async function openSettings(): Promise<boolean> {
  try {
    await openAppSettings();
    return true;
  } catch {
    return false;
  }
}
