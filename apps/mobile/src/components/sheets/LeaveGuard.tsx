import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a back button, swipe or key drops unsaved text. Turn `when` off before leaving on purpose. */
export function LeaveGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [leave, setLeave] = useState<() => void>();
  usePreventRemove(when, ({ data }) => setLeave(() => () => navigation.dispatch(data.action)));
  return (
    <ConfirmSheet
      visible={!!leave}
      danger
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setLeave(undefined);
        leave?.();
      }}
      onClose={() => setLeave(undefined)}
    />
  );
}
