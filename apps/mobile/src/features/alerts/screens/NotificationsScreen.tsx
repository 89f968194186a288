import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import { Card, PageFrame, Row, SwitchRow } from '@/components';
import { LockSetting } from '@/features/app-lock';
import { AccessNotice } from '../components/AccessNotice';
import { useNotificationSetting } from '../hooks/useNotificationSetting';
import { NOTIFICATIONS_TITLE } from '../wording';

export function NotificationsScreen() {
  const { enabled, setEnabled, access, ask, email, sendsMail } = useNotificationSetting();
  return (
    <PageFrame title={NOTIFICATIONS_TITLE}>
      <Card variant="form">
        <SwitchRow
          label="Notifications"
          hint="On your devices and by email. The Alerts list gets everything either way."
          value={enabled}
          onChange={setEnabled}
        />
      </Card>
      {enabled && (
        <>
          <AccessNotice access={access} onAsk={ask} />
          <Card variant="rows">
            <Row icon={Bell} title="While Payables is open" note="Every new alert. A closed app cannot show one." />
            {sendsMail !== undefined && (
              <Row
                icon={Mail}
                title="By email"
                note={
                  sendsMail
                    ? `Approval requests, failed payments and bank changes go to ${email}.`
                    : 'This server sends no email. Whoever runs it can set a mail server.'
                }
              />
            )}
          </Card>
        </>
      )}
      <LockSetting />
    </PageFrame>
  );
}
