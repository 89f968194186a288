import { foundNothing, joinPages, NOTHING_READ, type DocumentReading, type InvoiceReading } from '@payables/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { toFailure } from '@/data';
import { useReadInvoiceMutation } from '@/data/endpoints/capture';

import { valuesFromReading, type InvoiceForm } from '../invoiceForm';

export type ReadingState =
  { step: 'none' } | { step: 'reading' } | { step: 'failed'; message: string } | ({ step: 'read' } & DocumentReading);

const NO_ANSWER = 'The server did not answer in time.';

/** Reads freshly captured files once, and fills in whatever the person has not touched by then. */
export function useReading(fileKeys: string[], form: UseFormReturn<InvoiceForm>, start: InvoiceForm) {
  const [readInvoice] = useReadInvoiceMutation();
  const [state, setState] = useState<ReadingState>({ step: fileKeys.length > 0 ? 'reading' : 'none' });

  async function read(): Promise<ReadingState> {
    const answers = await Promise.all(fileKeys.map(async (fileKey) => ({ fileKey, ...(await readInvoice(fileKey)) })));
    const pages = answers.flatMap(({ fileKey, data }): { fileKey: string; reading: InvoiceReading }[] =>
      data ? [{ fileKey, reading: data }] : [],
    );
    const document = joinPages(pages);
    if (foundNothing(document.reading)) {
      const failure = answers[0]?.error && toFailure(answers[0].error);
      const message = !failure ? NOTHING_READ : failure.status === 0 ? NO_ANSWER : failure.message;
      return { step: 'failed', message };
    }
    const now = form.getValues();
    form.reset({ ...now, ...valuesFromReading(document.reading, now, start) }, { keepDefaultValues: true });
    return { step: 'read', ...document };
  }

  const readOnOpening = useEffectEvent(() => fileKeys.length > 0 && read().then(setState));
  useEffect(() => void readOnOpening(), []);

  function retry() {
    setState({ step: 'reading' });
    void read().then(setState);
  }

  return { state, retry };
}
