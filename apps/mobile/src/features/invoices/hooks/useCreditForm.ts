import { zodResolver } from '@hookform/resolvers/zod';
import { creditBody, type Invoice } from '@payables/domain';
import { useForm, useWatch } from 'react-hook-form';
import { flash } from '@/components';
import { itemsOf, showFailure } from '@/data';
import { useApplyCreditMutation, useInvoicesInfiniteQuery } from '@/data/endpoints/invoices';

export function useCreditForm(invoice: Invoice, onApplied: () => void) {
  const query = useInvoicesInfiniteQuery({
    kind: 'credit_note',
    status: 'approved',
    vendorId: invoice.vendorId ?? undefined,
    limit: 200,
  });
  const [applyCredit, { isLoading: applying }] = useApplyCreditMutation();
  const { control, handleSubmit, reset, setError } = useForm({ resolver: zodResolver(creditBody) });

  return {
    query,
    notes: itemsOf(query.data).filter(({ currency, available }) => currency === invoice.currency && available > 0),
    control,
    chosenId: useWatch({ control, name: 'creditNoteId' }),
    choose: (note: Invoice) => reset({ creditNoteId: note.id, amount: Math.min(note.available, invoice.available) }),
    applying,
    apply: handleSubmit(async (credit) => {
      const { error } = await applyCredit({ id: invoice.id, ...credit });
      if (error) return showFailure(error, setError);
      flash.success('Credit applied');
      onApplied();
    }),
  };
}
