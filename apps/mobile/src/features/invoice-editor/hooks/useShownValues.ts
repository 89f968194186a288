import { startTransition, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { InvoiceForm } from '../invoiceForm';

const TYPING_PAUSE_MS = 250;

/** The form changes its lines in place. */
const snapshot = (values: InvoiceForm): InvoiceForm => ({
  ...values,
  lines: values.lines.map((line) => ({ ...line })),
});

/**
 * The form's values, for the sums and verdicts round its fields. They follow the first letter of a burst of typing
 * and the last, so that typing is as quick with 200 lines as with one. Whatever is saved must come from the form.
 */
export function useShownValues({ getValues, subscribe }: UseFormReturn<InvoiceForm>): InvoiceForm {
  const [values, setValues] = useState(() => snapshot(getValues()));
  useEffect(() => {
    const show = () => setValues(snapshot(getValues()));
    let pause: ReturnType<typeof setTimeout> | undefined;
    let typingIn: string | undefined;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ type, name }) {
        if (type !== 'change') return show();
        if (name !== typingIn) startTransition(show);
        typingIn = name;
        clearTimeout(pause);
        pause = setTimeout(() => {
          typingIn = undefined;
          startTransition(show);
        }, TYPING_PAUSE_MS);
      },
    });
    return () => {
      clearTimeout(pause);
      unsubscribe();
    };
  }, [getValues, subscribe]);
  return values;
}
