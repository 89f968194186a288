import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Button, Notice, flash } from '@/components';
import { openSettings } from '@/platform/openSettings';
import type { AlertAccess } from '@/platform/systemAlert';

async function showSettings() {
  if (!(await openSettings())) flash.error('Allow notifications in the site settings, beside the address bar.');
}

/** What stands between an alert and this device's notifications, with the way to remove it. */
export function AccessNotice({ access, onAsk }: { access?: AlertAccess; onAsk: () => void }) {
  if (access === 'askable')
    return (
      <Notice icon={Bell} message="Let this device tell you as soon as something needs you.">
        <Button label="Allow notifications" variant="outlined" size="small" onPress={onAsk} />
      </Notice>
    );
  if (access === 'denied')
    return (
      <Notice icon={BellOff} tone="waiting" message="This device blocks notifications. Alerts still appear in the app.">
        <Button label="Open settings" variant="outlined" size="small" onPress={showSettings} />
      </Notice>
    );
  if (access === 'unsupported')
    return <Notice icon={BellOff} message="This browser shows no notifications. Alerts still appear in the app." />;
  return null;
}
