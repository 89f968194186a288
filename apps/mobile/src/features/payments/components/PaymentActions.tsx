import type { Payment } from '@payables/domain';
import { useState } from 'react';
import { Button, ReasonSheet, Sheet, flash } from '@/components';
import { showFailure } from '@/data';
import {
  useCancelPaymentMutation,
  useReleasePaymentMutation,
  useResolvePaymentMutation,
} from '@/data/endpoints/payments';
import { formatAmount } from '@/format';
import { PinPad } from './PinPad';
import { type Outcome, ResolveSheet } from './ResolveSheet';

type Step = { name: 'cancel' | 'release' } | { name: 'resolve'; outcome: Outcome };

export function PaymentActions({ payment }: { payment: Payment }) {
  const { id, actions, status, attention, payeeName } = payment;
  const [step, setStep] = useState<Step>();
  const [cancel, cancelling] = useCancelPaymentMutation();
  const [release] = useReleasePaymentMutation();
  const [resolve] = useResolvePaymentMutation();
  const close = () => setStep(undefined);
  const finish = async (call: Promise<{ error?: unknown }>, done: string) => {
    const { error } = await call;
    if (error) return error;
    flash.success(done);
    close();
  };
  const confirmCancel = async (reason: string) => {
    const error = await finish(cancel({ id, reason }), 'Payment cancelled');
    if (error) showFailure(error);
  };
  const outcomes = (['paid', 'failed'] as const).filter(
    (outcome) => actions.includes('resolve') && (outcome !== status || attention?.code === 'paid_after_failed'),
  );
  const titleOf = (outcome: Outcome) =>
    payment.method === 'manual' && outcome === 'failed' ? 'Reverse payment' : `Mark as ${outcome}`;
  const what = `${formatAmount(payment.amount, payment.currency)} to ${payeeName}`;
  return (
    <>
      {actions.includes('release') && <Button label="Release payment" onPress={() => setStep({ name: 'release' })} />}
      {outcomes.map((outcome) => (
        <Button
          key={outcome}
          label={titleOf(outcome)}
          variant={outcome === 'paid' ? 'outlined' : 'danger'}
          onPress={() => setStep({ name: 'resolve', outcome })}
        />
      ))}
      {actions.includes('cancel') && (
        <Button label="Cancel payment" variant="danger" onPress={() => setStep({ name: 'cancel' })} />
      )}
      <ReasonSheet
        danger
        visible={step?.name === 'cancel'}
        title="Cancel this payment?"
        message={`${what} will not be sent.`}
        confirmLabel="Yes, cancel it"
        loading={cancelling.isLoading}
        onConfirm={confirmCancel}
        onClose={close}
      />
      <Sheet visible={step?.name === 'release'} title="Release payment" onClose={close}>
        <PinPad
          prompt={`Send ${what}, using their current bank details`}
          onPin={(pin) => finish(release({ id, pin }), 'Payment released')}
        />
      </Sheet>
      {step?.name === 'resolve' && (
        <ResolveSheet
          title={titleOf(step.outcome)}
          outcome={step.outcome}
          what={what}
          resolve={(word) => resolve({ id, ...word })}
          onClose={close}
        />
      )}
    </>
  );
}
