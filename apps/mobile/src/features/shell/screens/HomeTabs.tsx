import { can } from '@payables/domain';
import { Tabs } from 'expo-router/js-tabs';
import { useMe } from '@/data';
import { TabBar, TABS } from '../components/TabBar';

export function HomeTabs() {
  const { user } = useMe();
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
