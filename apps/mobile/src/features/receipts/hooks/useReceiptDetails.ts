import { zodResolver } from '@hookform/resolvers/zod';
import { receiptPatch, type Receipt } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useDeleteReceiptMutation, useUpdateReceiptMutation } from '@/data/endpoints/receipts';
import { useLeaving } from '@/navigation/useLeaving';

export function useReceiptDetails({ id, merchant, amount, currency, date, paidByCard }: Receipt) {
  const { baseCurrency } = useMe().company;
  const stored = { merchant, amount, currency: currency ?? baseCurrency, date, paidByCard };
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(receiptPatch),
    // A reading that arrives while the page is open fills only the fields that were left alone.
    values: stored,
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = useFormState({ control });
  const typed = useWatch({ control });
  const [update, saving] = useUpdateReceiptMutation();
  const [remove, removing] = useDeleteReceiptMutation();
  const [confirming, setConfirming] = useState(false);
  const { left, leave } = useLeaving();
  // `dirtyFields` changes in place, so by itself it would look the same to the React Compiler at every render.
  const isChanged = (Object.keys(dirtyFields) as (keyof typeof stored)[]).some((name) => typed[name] !== stored[name]);

  const saveThen = (go?: () => void) =>
    handleSubmit(async (details) => {
      const { error } = await update({
        ...details,
        id,
        merchant: details.merchant || null,
        amount: details.amount ?? null,
      });
      if (error) return showFailure(error, setError);
      flash.success('Receipt saved');
      leave(go);
    });
  const openExpense = () => router.replace({ pathname: '/expense/edit', params: { receiptId: id } });

  return {
    control,
    confirming,
    setConfirming,
    isSaving: saving.isLoading,
    isRemoving: removing.isLoading,
    hasUnsavedWork: !left && isChanged,
    save: saveThen(),
    fileExpense: isChanged ? saveThen(openExpense) : openExpense,
    async remove() {
      const { error } = await remove(id);
      setConfirming(false);
      if (error) return showFailure(error);
      flash.success('Receipt deleted');
      leave();
    },
  };
}
