import { zodResolver } from '@hookform/resolvers/zod';
import { expenseBody, type Expense, type ExpenseBody, type Receipt } from '@payables/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { toast } from '@/components';
import { isOnline, OFFLINE, showFailure, useKeptForm, useMe } from '@/data';
import { useSubmitItemMutation } from '@/data/endpoints/approvals';
import { toastPending } from '@/features/outbox';
import { goBack } from '@/navigation';

/** What a receipt can tell of its expense. */
const toldBy = ({ amount, currency, date, paidByCard }: Receipt): Partial<ExpenseBody> => ({
  ...(amount && { amount }),
  ...(currency && { currency }),
  ...(date && { date }),
  ...(paidByCard && { paidBy: 'company_card' }),
});

/** `from` is the receipt that a new expense starts with. */
export function useExpenseEditor(loaded?: Expense, from?: Receipt) {
  const { company } = useMe();
  // A refresh must not move the version under the form, or it would overwrite an edit made elsewhere.
  const [expense] = useState(loaded);
  const [submitItem] = useSubmitItemMutation();
  const [running, setRunning] = useState<'draft' | 'submit'>();
  // With no id while the draft is pending.
  const [saved, setSaved] = useState<{ id?: string }>();
  const form = useForm<ExpenseBody>({
    resolver: zodResolver(expenseBody),
    defaultValues: expense ?? {
      currency: company.baseCurrency,
      date: company.today,
      paidBy: 'personal',
      receiptIds: from ? [from.id] : [],
      ...(from && toldBy(from)),
    },
  });
  const [currency, receiptIds = []] = useWatch({ control: form.control, name: ['currency', 'receiptIds'] });
  const isForeign = currency !== company.baseCurrency;
  const unsaved = form.formState.isDirty && !saved;
  const title = expense ? `Changes to an expense for ${expense.category}` : 'New expense';
  const kept = useKeptForm(form, { pathname: '/expense/edit', title, recordId: expense?.id, unsaved });

  // Leaves only after a render without the guard on unsaved changes.
  useEffect(() => {
    if (!saved) return;
    if (expense || !saved.id) goBack();
    else router.replace(`/expense/${saved.id}`);
  }, [expense, saved]);

  const save = (step: 'draft' | 'submit') =>
    form.handleSubmit(async (values) => {
      if (step === 'submit' && !isOnline()) return showFailure(OFFLINE);
      setRunning(step);
      const body = { ...values, fxRate: isForeign ? values.fxRate : null };
      const summary = { title: body.category, note: 'Expense', amount: body.amount, currency: body.currency };
      try {
        const draft = await kept.send<Expense>({ kind: 'expense', body, over: expense, summary });
        const refusal = draft && step === 'submit' && (await submitItem({ kind: 'expense', id: draft.id })).error;
        if (refusal) showFailure(refusal);
        else if (!draft) toastPending(step);
        else toast.success(step === 'submit' ? 'Expense submitted' : 'Draft saved');
        setSaved({ id: draft?.id });
      } catch (error) {
        setRunning(undefined);
        showFailure(error, form.setError);
      }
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
    for (const [name, value] of Object.entries(toldBy(receipt)))
      form.setValue(name as keyof ExpenseBody, value, { ...changed, shouldValidate: true });
  };

  return {
    control: form.control,
    rateHint: isForeign ? `How many ${company.baseCurrency} make 1 ${currency}` : undefined,
    receiptIds,
    toggleReceipt,
    unsaved,
    running,
    saveDraft: save('draft'),
    submit: save('submit'),
  };
}
