import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';

export const HAS_DEVICE_LOCK: boolean = true;

/** `unset`: the device has no face, fingerprint or passcode to check. */
export type OwnerCheck = 'passed' | 'cancelled' | 'failed' | 'unset';

/** Asks for the face or fingerprint. The system falls back to the device's passcode by itself. */
export async function checkOwner(promptMessage: string): Promise<OwnerCheck> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unset';
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'passed';
    return result.error.endsWith('_cancel') ? 'cancelled' : 'failed';
  } catch {
    return 'failed';
  }
}

const FULL_BLUR = 1;

/** iOS blurs the app's card. Android blanks it only by refusing screenshots as well. */
export function hideInSwitcher(hidden: boolean): Promise<void> {
  if (process.env.EXPO_OS === 'android')
    return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  return hidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}
