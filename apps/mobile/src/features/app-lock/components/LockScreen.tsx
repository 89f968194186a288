import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, Empty, PageFrame } from '@/components';
import { showFailure, signOut } from '@/data';
import type { OwnerCheck } from '@/platform/deviceLock';
import { unlock } from '../lock';
import { Cover } from './Cover';

const ADVICE: Partial<Record<OwnerCheck, string>> = {
  failed: 'That did not unlock it. Try again, or sign in with your password.',
  unset: 'This device no longer has a passcode, face or fingerprint. Sign in with your password.',
};

export function LockScreen() {
  const [check, setCheck] = useState<OwnerCheck>('cancelled');
  useEffect(() => {
    Keyboard.dismiss();
    void unlock().then(setCheck);
  }, []);
  return (
    <Cover>
      <PageFrame>
        <View style={{ flex: 1, justifyContent: 'center' }}>
          <Empty
            icon={Lock}
            title="Payables is locked"
            message={ADVICE[check] ?? 'Use your face, fingerprint or device passcode.'}
            action={{ label: 'Unlock', onPress: () => void unlock().then(setCheck) }}
          >
            <Button label="Sign out and use my password" variant="text" onPress={() => signOut().catch(showFailure)} />
          </Empty>
        </View>
      </PageFrame>
    </Cover>
  );
}
