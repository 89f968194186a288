import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Empty, PageFrame } from '@/components';
import { useSessionState } from '@/data';

export function NoSuchPageScreen() {
  const session = useSessionState();
  const start = session === 'ready' ? '/' : session === 'noCompany' ? '/company-setup' : '/sign-in';
  return (
    <PageFrame>
      <Empty
        icon={SearchX}
        title="No such page"
        message="Check the link, or start again."
        action={{ label: 'Open Payables', onPress: () => router.replace(start) }}
      />
    </PageFrame>
  );
}
