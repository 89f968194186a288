import type { Payable, SourceAccount } from '@payables/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useMe } from '@/data';
import { obstacleOf, type RunTerms } from '../runPlan';

export type Accounts = [SourceAccount, ...SourceAccount[]];

/** When, from where and how a run is paid. `asked` is what a link asked to pay. */
export function useRunTerms(accounts: Accounts, start: Pick<RunTerms, 'plan' | 'timing'>, asked: Payable[]) {
  const { today, baseCurrency } = useMe().company;
  const lead = asked.find(({ currency }) => currency === baseCurrency) ?? asked[0];
  const inCurrency = accounts
    .filter(({ currency }) => currency === (lead?.currency ?? baseCurrency))
    .sort((a, b) => Number(b.isMain) - Number(a.isMain));
  const usual = inCurrency.find(({ rail }) => lead?.rails.includes(rail)) ?? inCurrency[0] ?? accounts[0];
  const defaults: Omit<RunTerms, 'plan'> = {
    timing: start.timing,
    date: today,
    paidOn: today,
    sourceAccountId: usual.id,
    method: 'transfer',
    chequeNumber: '',
    takeDiscounts: true,
  };
  const form = useForm({ defaultValues: defaults });
  const entered = { ...defaults, ...useWatch({ control: form.control }) };
  const account = accounts.find(({ id }) => id === entered.sourceAccountId) ?? usual;
  const methodFrom = ({ rail }: SourceAccount) => (rail === 'manual' ? 'manual' : entered.method);
  const method = methodFrom(account);
  const timing = method === 'transfer' && entered.timing === 'earlier' ? 'today' : entered.timing;
  const terms: RunTerms = { ...entered, method, timing, plan: start.plan };

  function refuse(field: 'date' | 'paidOn', message: string) {
    form.setError(field, { message });
    return message;
  }

  return {
    form,
    terms,
    today,
    account,
    accounts,
    /** Another account from which this could be paid. */
    accountFor: (payable: Payable) => accounts.find((other) => !obstacleOf(payable, methodFrom(other), other)),
    /** Marks a wrong date, and answers what is wrong with it. */
    checkDates() {
      form.clearErrors();
      if (timing === 'date' && !(terms.date >= today)) return refuse('date', 'Choose today or a later pay date.');
      if (timing === 'earlier' && !(terms.paidOn && terms.paidOn <= today))
        return refuse('paidOn', 'Choose today or an earlier day.');
    },
  };
}
