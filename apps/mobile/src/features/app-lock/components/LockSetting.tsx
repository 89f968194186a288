import { Card, Section, SwitchRow, flash } from '@/components';
import { showFailure } from '@/data';
import { HAS_DEVICE_LOCK } from '@/platform/deviceLock';
import { setLockEnabled, useLock } from '../lock';

async function choose(enabled: boolean) {
  const check = await setLockEnabled(enabled).catch((error: unknown) => showFailure(error));
  if (check === 'unset') flash.error('Set a passcode, face or fingerprint in this device’s settings first.');
  if (check === 'failed') flash.error('That was not recognised, so the lock is unchanged.');
}

export function LockSetting() {
  const { enabled } = useLock();
  if (!HAS_DEVICE_LOCK) return null;
  const hidden = process.env.EXPO_OS === 'android' ? 'in the switcher, and blocks screenshots' : 'in the switcher';
  return (
    <Section title="This device">
      <Card variant="form">
        <SwitchRow
          label="App lock"
          hint={`Asks for your face or fingerprint on opening, and after a minute away. Hides the app ${hidden}.`}
          value={enabled}
          onChange={choose}
        />
      </Card>
    </Section>
  );
}
