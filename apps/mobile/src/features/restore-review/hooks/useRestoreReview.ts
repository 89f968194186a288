import { can } from '@payables/domain';
import { useState } from 'react';
import { flash } from '@/components';
import { useMe } from '@/data';
import {
  usePaymentsInFlightInfiniteQuery,
  useRestoreReviewQuery,
  useResumeSendingMutation,
} from '@/data/endpoints/restoreReview';

export function useRestoreReview() {
  const review = useRestoreReviewQuery();
  const payments = usePaymentsInFlightInfiniteQuery();
  const pays = can(useMe().user.role, 'treasury');
  const [resumeSending] = useResumeSendingMutation();
  const [asksPin, setAsksPin] = useState(false);
  async function resume(pin: string) {
    const { error } = await resumeSending({ pin });
    if (error) return error;
    setAsksPin(false);
    flash.success('Sending has resumed.');
  }
  const mayResume = pays && !!review.data?.restoredFrom && !!payments.data;
  return { review, payments, mayResume, asksPin, setAsksPin, resume };
}
