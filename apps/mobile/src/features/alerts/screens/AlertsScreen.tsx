import type { Notification } from '@payables/domain';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { PageFrame, PagedList, RoundButton } from '@/components';
import { AccessNotice } from '../components/AccessNotice';
import { AlertCard } from '../components/AlertCard';
import { useAlerts } from '../hooks/useAlerts';

export function AlertsScreen() {
  const { query, hasUnread, markAllRead, open, mayAsk, ask } = useAlerts();
  return (
    <PageFrame
      title="Alerts"
      scroll={false}
      actions={hasUnread && <RoundButton icon={CheckCheck} label="Mark all read" onPress={markAllRead} />}
    >
      <PagedList<Notification>
        query={query}
        header={mayAsk ? <AccessNotice access="askable" onAsk={ask} /> : null}
        renderItem={(alert) => <AlertCard alert={alert} onPress={() => open(alert)} />}
        empty={{
          icon: Bell,
          title: 'No alerts yet',
          message: 'Requests for your approval and decisions on your items appear here.',
        }}
      />
    </PageFrame>
  );
}
