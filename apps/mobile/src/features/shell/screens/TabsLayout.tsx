import { can } from '@payables/domain';
import { Tabs } from 'expo-router/js-tabs';
import { useMe, useStockedLists } from '@/data';
import { useAlertPolling } from '@/features/alerts';
import { TabBar, TABS } from '../components/TabBar';

export function TabsLayout() {
  const { user } = useMe();
  useAlertPolling();
  useStockedLists();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, needs }) => (
        <Tabs.Protected key={name} guard={can(user.role, needs)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
