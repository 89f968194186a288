import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraAccess = 'asking' | 'granted' | 'denied';

async function findAccess(mayAsk: boolean): Promise<CameraAccess> {
  try {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    // Not by status: Android reports "Only this time" as denied once it has lapsed.
    return mayAsk && canAskAgain && (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  } catch {
    return 'denied';
  }
}

/** Asks once, and looks again whenever the user comes back, since they may have been to the settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    void findAccess(true).then(setAccess);
    const watch = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await findAccess(false)) === 'granted') setAccess('granted');
    });
    return () => watch.remove();
  }, []);
  return access;
}
