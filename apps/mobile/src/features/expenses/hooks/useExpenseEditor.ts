import { zodResolver } from '@hookform/resolvers/zod';
import { expenseBody, type Expense, type ExpenseBody, type Receipt } from '@payables/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useKeptForm, useMe, type SaveStep } from '@/data';
import { useDraftSaving } from '@/features/approvals';
import { useLeaving } from '@/navigation/useLeaving';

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
  const [expense, setExpense] = useState(loaded);
  const { left, leave } = useLeaving();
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
  const unsaved = form.formState.isDirty && !left;
  const title = expense ? `Changes to an expense for ${expense.category}` : 'New expense';
  const kept = useKeptForm(form, { pathname: '/expense/edit', title, recordId: loaded?.id, unsaved });

  const store = async (values: ExpenseBody, step: SaveStep) => {
    const body = { ...values, fxRate: isForeign ? values.fxRate : null };
    const summary = { title: body.category, note: 'Expense', amount: body.amount, currency: body.currency };
    const draft = await kept.send<Expense>({ kind: 'expense', body, over: expense, summary }, step);
    if (!draft) return undefined;
    setExpense(draft);
    form.reset(draft);
    return draft;
  };
  const saving = useDraftSaving(form, { kind: 'expense', isNew: !loaded, store, nameOf: () => 'Expense', leave });

  const startFrom = (receipt: Receipt) => {
    if (form.getValues('amount') !== undefined) return;
    for (const [name, value] of Object.entries(toldBy(receipt)))
      form.setValue(name as keyof ExpenseBody, value, { shouldDirty: true, shouldValidate: true });
  };

  // A receipt that was captured a moment ago may be read only after the form has opened.
  const takeReading = useEffectEvent(() => from && receiptIds.includes(from.id) && startFrom(from));
  const readAmount = from?.amount;
  useEffect(() => {
    if (readAmount) takeReading();
  }, [readAmount]);

  const toggleReceipt = (receipt: Receipt) => {
    const others = receiptIds.filter((id) => id !== receipt.id);
    const isChosen = others.length < receiptIds.length;
    form.setValue('receiptIds', isChosen ? others : [...others, receipt.id], { shouldDirty: true });
    if (!isChosen) startFrom(receipt);
  };

  return {
    control: form.control,
    rateHint: isForeign ? `How many ${company.baseCurrency} make 1 ${currency}` : undefined,
    receiptIds,
    toggleReceipt,
    unsaved,
    ...saving,
  };
}
