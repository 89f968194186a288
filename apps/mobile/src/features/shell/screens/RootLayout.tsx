import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ToastHost } from '@/components';
import { DataProvider, useSessionState } from '@/data';
import { LockScreen, useDeviceLock } from '@/features/app-lock';
import { OutboxStrip } from '@/features/outbox';
import { MemberWork } from '../components/MemberWork';
import { Themed } from '../components/Themed';
import { useFontsReady } from '../hooks/useFontsReady';
import { usePageLink } from '../hooks/usePageLink';
import { ROUTES } from '../routes';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  return (
    <DataProvider>
      <Themed>
        <OutboxStrip>
          <GuardedStack />
        </OutboxStrip>
        <ToastHost />
      </Themed>
    </DataProvider>
  );
}

function GuardedStack() {
  const session = useSessionState();
  const lock = useDeviceLock();
  const ready = useFontsReady() && session !== 'loading' && lock.loaded;
  usePageLink(session);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  // A refused route falls back to the first one of the group that is open.
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        {Object.entries(ROUTES).map(([state, names]) => (
          <Stack.Protected key={state} guard={state === session || state === 'anyone'}>
            {names.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
        ))}
      </Stack>
      {session === 'ready' && <MemberWork locked={lock.shut} />}
      {lock.shut && <LockScreen />}
    </>
  );
}
