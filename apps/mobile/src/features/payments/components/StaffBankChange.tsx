import type { StaffBank } from '@payables/domain';
import { useState } from 'react';
import { Button, Notice, ReasonSheet, flash } from '@/components';
import { showFailure } from '@/data';
import { useSettleStaffBankMutation } from '@/data/endpoints/payments';

interface Props {
  bank: StaffBank;
  change: NonNullable<StaffBank['bankChange']>;
  isMine: boolean;
}

export function StaffBankChange({ bank, change, isMine }: Props) {
  // Holds which request was on screen, so that a later one is never confirmed unseen.
  const [asked, setAsked] = useState<{ decision: 'confirm' | 'decline'; requestedAt: string }>();
  const [settle, { isLoading }] = useSettleStaffBankMutation();
  const ask = (decision: 'confirm' | 'decline') => () => setAsked({ decision, requestedAt: change.requestedAt });
  const decide = async (note: string) => {
    if (!asked) return;
    const { error } = await settle({ id: bank.userId, note, ...asked });
    if (error) return showFailure(error);
    flash.success(asked.decision === 'confirm' ? 'Bank details confirmed' : 'Change dropped');
    setAsked(undefined);
  };
  const sheet = { loading: isLoading, onConfirm: decide, onClose: () => setAsked(undefined) };
  const decline = isMine ? 'Withdraw' : 'Decline';
  return (
    <Notice
      tone="waiting"
      title="Waiting for a second person"
      message={`New account ${[change.bankCode, change.accountNumber].filter(Boolean).join(' ')}. Transfers wait until it is confirmed.`}
    >
      {change.canConfirm && <Button label="Confirm the change" size="small" onPress={ask('confirm')} />}
      {change.canDecline && (
        <Button label={`${decline} the change`} variant="outlined" size="small" onPress={ask('decline')} />
      )}
      <ReasonSheet
        {...sheet}
        visible={asked?.decision === 'confirm'}
        title="Confirm bank details"
        message={`Check with ${bank.userName} in person, or on a number that you already know.`}
        label="How you checked"
        confirmLabel="Confirm"
      />
      <ReasonSheet
        {...sheet}
        danger
        visible={asked?.decision === 'decline'}
        title={`${decline} the change`}
        confirmLabel={decline}
      />
    </Notice>
  );
}
