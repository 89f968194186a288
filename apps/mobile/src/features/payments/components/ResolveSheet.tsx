import { useState } from 'react';
import { ReasonSheet, flash } from '@/components';
import { PinPad } from './PinPad';

export type Outcome = 'paid' | 'failed';

interface Props {
  title: string;
  outcome: Outcome;
  /** What the word is about. */
  what: string;
  resolve: (word: { outcome: Outcome; note: string; pin: string }) => Promise<{ error?: unknown }>;
  onClose: () => void;
}

const CAUTIONS = {
  paid: 'Check your bank statement first.',
  failed: 'Check with your bank first that the money has not left and will not. It can then be paid again.',
};

/** Takes the payer's word: how they know, then the PIN. */
export function ResolveSheet({ title, outcome, what, resolve, onClose }: Props) {
  const [note, setNote] = useState('');
  const confirm = async (pin: string) => {
    const { error } = await resolve({ outcome, note, pin });
    if (error) return error;
    flash.success(`Marked as ${outcome}`);
    onClose();
  };
  return (
    <ReasonSheet
      visible
      title={title}
      label="How you know"
      confirmLabel="Confirm with PIN"
      message={`${what}. ${CAUTIONS[outcome]}`}
      onConfirm={setNote}
      onClose={onClose}
      next={note !== '' && <PinPad prompt={what} onPin={confirm} />}
    />
  );
}
