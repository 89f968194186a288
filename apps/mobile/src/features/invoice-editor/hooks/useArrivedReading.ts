import { isBeingRead, type Invoice } from '@payables/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { showFailure } from '@/data';
import { useLazyReviewQuery, useReadAgainMutation } from '@/data/endpoints/intake';
import { useInvoiceQuery } from '@/data/endpoints/invoices';

import { readState, type ReadingState } from '../documentReading';
import { formOf, withChanges, type InvoiceForm } from '../invoiceForm';

const POLL_MS = 1000;

/**
 * Follows the server's own reading of an arrived draft. `stored` is the draft as the form knows it; when the reading
 * changes it, the changes go into the fields that the person has not touched, and `onStored` gets the new draft.
 */
export function useArrivedReading(
  stored: Invoice | undefined,
  form: UseFormReturn<InvoiceForm>,
  onStored: (draft: Invoice) => void,
) {
  const arrival = stored?.arrival?.toReview ? stored.arrival : undefined;
  const waiting = !!arrival && isBeingRead(arrival);
  const latest = useInvoiceQuery(stored && waiting ? stored.id : skipToken, { pollingInterval: POLL_MS });
  const [fetchReview] = useLazyReviewQuery();
  const [readAgain] = useReadAgainMutation();
  const [read, setRead] = useState<ReadingState>({ step: 'none' });

  function adopt(draft: Invoice) {
    if (!stored) return;
    form.reset(withChanges(form.getValues(), formOf(stored), formOf(draft)), { keepDefaultValues: true });
    onStored(draft);
  }

  const fresh = latest.isFetching ? undefined : latest.currentData;
  const finished = waiting && fresh?.arrival && !isBeingRead(fresh.arrival) ? fresh : undefined;
  const adoptFinished = useEffectEvent(adopt);
  useEffect(() => finished && adoptFinished(finished), [finished]);

  // Without its evidence, as when offline, the draft is still there to edit.
  const showEvidence = useEffectEvent((id: string) =>
    fetchReview(id).then(({ data }) => data?.document && setRead(readState(data.document, form.getValues()))),
  );
  const readId = arrival?.state === 'read' ? stored?.id : undefined;
  useEffect(() => void (readId && showEvidence(readId)), [readId]);

  const failed = arrival?.failure ? ({ step: 'failed', message: arrival.failure } as const) : undefined;
  const state: ReadingState = waiting ? { step: 'reading' } : (failed ?? read);
  return { state, retry: () => void (stored && readAgain(stored.id).unwrap().then(adopt, showFailure)) };
}
