import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { RoundButton } from '@/components';
import { alertsApi } from '@/data/endpoints/alerts';

export function AlertsBell() {
  const unread = alertsApi.endpoints.latestAlert.useQueryState().data?.unread ?? 0;
  return (
    <RoundButton
      bare
      icon={Bell}
      dot={unread > 0}
      label={unread > 0 ? `Alerts, ${unread} unread` : 'Alerts'}
      onPress={() => router.push('/alerts')}
    />
  );
}
