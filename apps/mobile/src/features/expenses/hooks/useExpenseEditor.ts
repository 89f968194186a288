import { zodResolver } from '@hookform/resolvers/zod';
import { expenseBody, type Expense, type ExpenseBody, type Receipt } from '@payables/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { toast } from '@/components';
import { showFailure, useMe } from '@/data';
import { useSubmitItemMutation } from '@/data/endpoints/approvals';
import { useSaveExpenseMutation } from '@/data/endpoints/expenses';
import { goBack } from '@/navigation';

export function useExpenseEditor(loaded?: Expense) {
  const { company } = useMe();
  // A refresh must not move the version under the form, or it would overwrite an edit made elsewhere.
  const [expense] = useState(loaded);
  const [saveExpense] = useSaveExpenseMutation();
  const [submitItem] = useSubmitItemMutation();
  const [running, setRunning] = useState<'draft' | 'submit'>();
  const [savedId, setSavedId] = useState<string>();
  const form = useForm<ExpenseBody>({
    resolver: zodResolver(expenseBody),
    defaultValues: expense ?? {
      currency: company.baseCurrency,
      date: company.today,
      paidBy: 'personal',
      receiptIds: [],
    },
  });
  const [currency, receiptIds = []] = useWatch({ control: form.control, name: ['currency', 'receiptIds'] });
  const isForeign = currency !== company.baseCurrency;

  // Leaves only after a render without the guard on unsaved changes.
  useEffect(() => {
    if (!savedId) return;
    if (expense) goBack();
    else router.replace(`/expense/${savedId}`);
  }, [expense, savedId]);

  const save = (step: 'draft' | 'submit') =>
    form.handleSubmit(async (values) => {
      setRunning(step);
      const saved = await saveExpense({ body: { ...values, fxRate: isForeign ? values.fxRate : null }, over: expense });
      if (saved.error) {
        setRunning(undefined);
        return showFailure(saved.error, form.setError);
      }
      const refusal = step === 'submit' && (await submitItem({ kind: 'expense', id: saved.data.id })).error;
      if (refusal) showFailure(refusal);
      else toast.success(step === 'submit' ? 'Expense submitted' : 'Draft saved');
      setSavedId(saved.data.id);
    });

  const toggleReceipt = (receipt: Receipt) => {
    const changed = { shouldDirty: true };
    const chosen = receiptIds.includes(receipt.id);
    form.setValue(
      'receiptIds',
      chosen ? receiptIds.filter((id) => id !== receipt.id) : [...receiptIds, receipt.id],
      changed,
    );
    if (chosen || form.getValues('amount') !== undefined) return;
    if (receipt.amount) form.setValue('amount', receipt.amount, { ...changed, shouldValidate: true });
    if (receipt.date) form.setValue('date', receipt.date, changed);
    if (receipt.paidByCard) form.setValue('paidBy', 'company_card', changed);
  };

  return {
    control: form.control,
    rateHint: isForeign ? `How many ${company.baseCurrency} make 1 ${currency}` : undefined,
    receiptIds,
    toggleReceipt,
    unsaved: form.formState.isDirty && !savedId,
    running,
    saveDraft: save('draft'),
    submit: save('submit'),
  };
}
