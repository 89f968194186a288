import { foundNothing, joinPages, NOTHING_READ, type InvoiceReading } from '@payables/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { toFailure } from '@/data';
import { useReadInvoiceMutation } from '@/data/endpoints/capture';

import { readState, type ReadingState } from '../documentReading';
import { valuesFromReading, type InvoiceForm } from '../invoiceForm';

const NO_ANSWER = 'The server did not answer in time.';

/** Reads freshly captured files once, and fills in whatever the person has not touched by then. */
export function useReading(fileKeys: string[], form: UseFormReturn<InvoiceForm>, start: InvoiceForm) {
  const [readInvoice] = useReadInvoiceMutation();
  const [state, setState] = useState<ReadingState>({ step: fileKeys.length > 0 ? 'reading' : 'none' });

  // A long scan is read in several turns, each of which goes on from the last.
  async function readToTheEnd(
    fileKey: string,
    unreadBefore = Infinity,
  ): Promise<{ data?: InvoiceReading; error?: unknown }> {
    const answer = await readInvoice(fileKey);
    const unread = answer.data?.unreadPages?.length ?? 0;
    if (unread === 0 || unread >= unreadBefore) return answer;
    const further = await readToTheEnd(fileKey, unread);
    return further.data ? further : answer;
  }

  // In turn, since the server reads in turn and each page has its own time limit.
  async function read(): Promise<ReadingState> {
    const pages: { fileKey: string; reading: InvoiceReading }[] = [];
    let fault: string | undefined;
    for (const fileKey of fileKeys) {
      const { data, error } = await readToTheEnd(fileKey);
      if (data) {
        pages.push({ fileKey, reading: data });
        continue;
      }
      // A blank back spoils nothing, but a page that was never looked at would leave its lines out.
      const { status, message } = toFailure(error);
      if (status !== 422) return { step: 'failed', message: status === 0 ? NO_ANSWER : message };
      fault ??= message;
    }
    const document = joinPages(pages);
    if (foundNothing(document.reading)) return { step: 'failed', message: fault ?? NOTHING_READ };
    const now = form.getValues();
    const filled = { ...now, ...valuesFromReading(document.reading, now, start) };
    form.reset(filled, { keepDefaultValues: true });
    return readState(document, filled);
  }

  const readOnOpening = useEffectEvent(() => fileKeys.length > 0 && read().then(setState));
  useEffect(() => void readOnOpening(), []);

  function retry() {
    setState({ step: 'reading' });
    void read().then(setState);
  }

  return { state, retry };
}
