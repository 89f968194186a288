import type { PaymentRun, SourceAccount } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { flash } from '@/components';
import { toFailure } from '@/data';
import { usePayRunMutation } from '@/data/endpoints/payments';
import { formatCount } from '@/format';
import { replaceWithRecord } from '@/navigation';
import { haptics } from '@/platform/haptics';
import type { PaymentInRun } from '../runPlan';

export interface Review {
  payments: PaymentInRun[];
  credits: PaymentRun['credits'];
  account: SourceAccount;
  total: number;
  credited: number;
  saving: number;
  balanceAfter: number;
}

/** From the confirming sheet to the server's answer. */
export function useRunReview(onPaid: () => void) {
  const [payRun] = usePayRunMutation();
  // A snapshot, so that a refresh cannot change what the PIN confirms, and a retry repeats the same request.
  const [review, setReview] = useState<Review>();
  const [refusal, setRefusal] = useState<string>();

  /** Another PIN cannot mend a run that breaks a rule, so the payer goes back to it. */
  function leaveIfRefused(error: unknown) {
    const { status, reasons } = toFailure(error);
    if (status !== 422 || reasons.some(({ field }) => field === 'pin')) return error;
    setReview(undefined);
    setRefusal(reasons[0]?.message);
  }

  async function confirm({ payments, credits }: Review, pin: string) {
    const { data, error } = await payRun({ payments: payments.map(({ order }) => order), credits, pin });
    if (!data) return leaveIfRefused(error);
    haptics.success();
    setReview(undefined);
    onPaid();
    const [first, second] = data.payments;
    flash.success(first ? `${formatCount(data.payments.length, 'payment')} confirmed` : 'Credits applied');
    const needsFile = data.payments.some(({ attention }) => attention?.code === 'needs_bank_file');
    if (second) router.replace(needsFile ? '/bank-files' : '/payments');
    else if (first) replaceWithRecord('payment', first.id);
  }

  return {
    review,
    refusal,
    confirm,
    showReview(next: Review) {
      setRefusal(undefined);
      setReview(next);
    },
    closeReview: () => setReview(undefined),
  };
}
