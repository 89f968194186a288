import { zodResolver } from '@hookform/resolvers/zod';
import { receiptPatch, type Receipt } from '@payables/domain';
import { useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { toast } from '@/components';
import { showFailure, useMe } from '@/data';
import { useDeleteReceiptMutation, useUpdateReceiptMutation } from '@/data/endpoints/receipts';
import { goBack } from '@/navigation';

export function useReceiptDetails({ id, merchant, amount, currency, date, paidByCard }: Receipt) {
  const { baseCurrency } = useMe().company;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(receiptPatch),
    // A reading that arrives while the page is open fills only the fields that were left alone.
    values: { merchant, amount, currency: currency ?? baseCurrency, date, paidByCard },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = useFormState({ control });
  const [update, saving] = useUpdateReceiptMutation();
  const [remove, removing] = useDeleteReceiptMutation();
  const [confirming, setConfirming] = useState(false);

  const finished = saving.isSuccess || removing.isSuccess;
  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  return {
    control,
    confirming,
    setConfirming,
    isSaving: saving.isLoading,
    isRemoving: removing.isLoading,
    hasUnsavedWork: !finished && Object.keys(dirtyFields).length > 0,
    save: handleSubmit((details) =>
      update({ ...details, id, merchant: details.merchant || null, amount: details.amount ?? null })
        .unwrap()
        .then(
          () => toast.success('Receipt saved'),
          (error: unknown) => showFailure(error, setError),
        ),
    ),
    async remove() {
      await remove(id)
        .unwrap()
        .then(() => toast.success('Receipt deleted'), showFailure);
      setConfirming(false);
    },
  };
}
