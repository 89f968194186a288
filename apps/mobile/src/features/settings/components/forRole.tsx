import { can, type Permission } from '@payables/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { Empty, PageFrame } from '@/components';
import { useMe } from '@/data';

/** Guards a page that can be reached by its address, where the server would refuse only at the save. */
export function forRole(permission: Permission, Screen: ComponentType) {
  return function GuardedScreen() {
    const { user } = useMe();
    if (can(user.role, permission)) return <Screen />;
    return (
      <PageFrame title="Settings">
        <Empty icon={Lock} title="Your role cannot open this" message="Ask an admin if you need access." />
      </PageFrame>
    );
  };
}
