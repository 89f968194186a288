import { addDays, MAX_RUN, type Payable, type SourceAccount } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { toast } from '@/components';
import { useMe } from '@/data';
import { usePayRunMutation } from '@/data/endpoints/payments';
import { formatCount } from '@/format';
import { replaceWithRecord } from '@/navigation';
import {
  addUp,
  groupBy,
  isWeekend,
  lineOf,
  obstacleOf,
  openDiscount,
  planPayments,
  type PlannedPayment,
  type RunTerms,
} from '../runPlan';

const DUE_SOON_DAYS = 7;

export interface Review {
  payments: PlannedPayment[];
  account: SourceAccount;
  total: number;
  saving: number;
}

export function useScheduler(
  payables: Payable[],
  accounts: [SourceAccount, ...SourceAccount[]],
  preselected: string[],
  plan: RunTerms['plan'],
) {
  const { today, baseCurrency } = useMe().company;
  const [payRun] = usePayRunMutation();
  const wantedCurrency = payables.find(({ id }) => preselected.includes(id))?.currency ?? baseCurrency;
  const usual = accounts.find(({ currency }) => currency === wantedCurrency) ?? accounts[0];
  const defaults: RunTerms = {
    timing: Object.keys(plan).length > 0 ? 'plan' : 'today',
    plan,
    date: today,
    sourceAccountId: usual.id,
    method: 'transfer',
    chequeNumber: '',
    takeDiscounts: true,
  };
  const form = useForm({ defaultValues: defaults });
  const entered = { ...defaults, ...useWatch({ control: form.control }), plan };
  const account = accounts.find(({ id }) => id === entered.sourceAccountId) ?? usual;
  const terms: RunTerms = account.rail === 'manual' ? { ...entered, method: 'manual' } : entered;

  const [ticked, setTicked] = useState(() => new Set(preselected));
  const [parts, setParts] = useState<Record<string, number | undefined>>({});
  // A snapshot, so that a refresh cannot change what the PIN confirms, and a retry repeats the same request.
  const [review, setReview] = useState<Review>();

  const rows = [...payables]
    .sort(
      (a, b) =>
        Number(preselected.includes(b.id)) - Number(preselected.includes(a.id)) || a.dueDate.localeCompare(b.dueDate),
    )
    .map((payable) => {
      const obstacle = obstacleOf(payable, terms.method, account.currency);
      return {
        ...lineOf(payable, terms, today, parts[payable.id]),
        obstacle,
        isTicked: !obstacle && ticked.has(payable.id),
      };
    });
  const lines = rows.filter(({ isTicked }) => isTicked);
  const dueSoon = rows.filter(({ obstacle, payable }) => !obstacle && payable.dueDate <= addDays(today, DUE_SOON_DAYS));
  const payments = planPayments(lines, terms);
  const total = addUp(
    lines.map(({ amount }) => amount),
    account.currency,
  );

  const toggle = (id: string) =>
    setTicked((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });

  const openReview = () => {
    if (terms.timing === 'date' && !(terms.date >= today)) return toast.error('Choose today or a later pay date.');
    if (payments.length > MAX_RUN) return toast.error(`A run holds up to ${MAX_RUN} payments. Untick some.`);
    setReview({
      payments,
      account,
      total,
      saving: addUp(
        lines.map(({ saving }) => saving),
        account.currency,
      ),
    });
  };

  const confirm = async ({ payments: planned }: Review, pin: string) => {
    const { data, error } = await payRun({ payments: planned.map(({ order }) => order), pin });
    if (!data) return error;
    setReview(undefined);
    toast.success(`${formatCount(data.payments.length, 'payment')} confirmed`);
    const [first, second] = data.payments;
    if (first && !second) replaceWithRecord('payment', first.id);
    else router.replace('/payments');
  };

  return {
    form,
    terms,
    today,
    account,
    accounts,
    total,
    review,
    toggle,
    openReview,
    confirm,
    groups: groupBy(rows, ({ payable }) => payable.payeeId),
    tickedCount: lines.length,
    paymentCount: payments.length,
    dueSoonCount: dueSoon.length,
    hasDiscounts: payables.some((payable) => openDiscount(payable, today)),
    fallsOnWeekend: terms.method === 'transfer' && lines.some(({ payDate }) => isWeekend(payDate)),
    tickDueSoon: () => setTicked(new Set([...ticked, ...dueSoon.map(({ payable }) => payable.id)])),
    clear: () => setTicked(new Set()),
    setPart: (id: string, amount: number | undefined) => setParts({ ...parts, [id]: amount }),
    closeReview: () => setReview(undefined),
  };
}

export type Scheduler = ReturnType<typeof useScheduler>;
export type PayeeRows = Scheduler['groups'][number];
