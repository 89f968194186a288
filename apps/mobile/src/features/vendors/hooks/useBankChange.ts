import { can, type Vendor } from '@payables/domain';
import { useState } from 'react';
import { flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useMembersQuery } from '@/data/endpoints/company';
import { useSettleBankChangeMutation } from '@/data/endpoints/vendors';

type Decision = 'confirm' | 'decline';

export function useBankChange({ id, bankChange }: Vendor) {
  const { user } = useMe();
  const { data: members } = useMembersQuery(undefined, { skip: !bankChange });
  const [settle, { isLoading }] = useSettleBankChangeMutation();
  // Remembers which change was on screen, in case another replaces it while the note is being written.
  const [asked, setAsked] = useState<{ decision: Decision; requestedAt?: string }>();
  const isMine = bankChange?.requestedBy === user.id;
  const decide = async (note: string) => {
    if (!asked) return;
    const { error } = await settle({ id, note, ...asked });
    if (error) return showFailure(error);
    setAsked(undefined);
    flash.success(asked.decision === 'confirm' ? 'Bank details confirmed' : 'Change declined');
  };
  return {
    author: isMine ? 'you' : (members?.find((member) => member.id === bankChange?.requestedBy)?.name ?? 'a colleague'),
    canDecline: isMine || can(user.role, 'review'),
    asking: asked?.decision,
    ask: (decision: Decision) => setAsked({ decision, requestedAt: bankChange?.requestedAt }),
    sheet: { loading: isLoading, onConfirm: decide, onClose: () => setAsked(undefined) },
  };
}
