import { Camera, PermissionStatus } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraAccess = 'asking' | 'granted' | 'denied';

async function findAccess(mayAsk: boolean): Promise<CameraAccess> {
  try {
    let { status } = await Camera.getCameraPermissionsAsync();
    if (status === PermissionStatus.UNDETERMINED && mayAsk) ({ status } = await Camera.requestCameraPermissionsAsync());
    return status === PermissionStatus.GRANTED ? 'granted' : 'denied';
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
