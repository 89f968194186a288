import { useState } from 'react';
import { Button, ConfirmSheet, type ButtonProps } from '@/components';
import { showFailure, signOut, useOutbox } from '@/data';
import { formatCount } from '@/format';

/** Warns first of anything that has not been sent. */
export function SignOutButton(look: Omit<ButtonProps, 'onPress'>) {
  const unsent = useOutbox('items').length + Object.keys(useOutbox('unfinished')).length;
  const [asking, setAsking] = useState(false);
  const leave = () => signOut().catch(showFailure);
  return (
    <>
      <Button {...look} onPress={unsent > 0 ? () => setAsking(true) : leave} />
      <ConfirmSheet
        visible={asking && unsent > 0}
        danger
        title={`${formatCount(unsent, 'item')} not sent yet`}
        message="Unsent work stays on this device, and nobody else sees it. It can only go up when you sign in here again."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={leave}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
