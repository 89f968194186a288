import {
  Card,
  Chips,
  DateField,
  FieldFrame,
  PickField,
  Segments,
  SwitchField,
  TextField,
  type Choice,
} from '@/components';
import { formatAmount } from '@/format';
import type { Scheduler } from '../hooks/useScheduler';
import type { RunTerms } from '../runPlan';
import { METHOD_NAMES } from '../wording';

const TIMINGS: Choice<RunTerms['timing']>[] = [
  { value: 'plan', label: 'As planned' },
  { value: 'today', label: 'Today' },
  { value: 'due', label: 'Due date' },
  { value: 'date', label: 'A date' },
  { value: 'discount', label: 'Last discount day' },
];
const METHODS = (['transfer', 'manual'] as const).map((value) => ({ value, label: METHOD_NAMES[value] }));

export function RunTermsCard({ run }: { run: Scheduler }) {
  const {
    form: { control, setValue },
    terms,
    account,
    accounts,
    hasDiscounts,
  } = run;
  const options = accounts.map(({ id, name, projectedBalance, currency }) => ({
    value: id,
    label: name,
    note: formatAmount(projectedBalance, currency),
  }));
  return (
    <Card>
      <PickField
        control={control}
        name="sourceAccountId"
        label="Pay from"
        options={options}
        hint={`${formatAmount(account.projectedBalance, account.currency)} after payments already made or scheduled`}
      />
      {account.rail !== 'manual' && (
        <Segments
          label="Method"
          options={METHODS}
          value={terms.method}
          onChange={(method) => setValue('method', method)}
        />
      )}
      {terms.method === 'manual' && run.paymentCount === 1 && (
        <TextField control={control} name="chequeNumber" label="Cheque number (optional)" />
      )}
      <FieldFrame label="When">
        <Chips
          label="When"
          options={TIMINGS.filter(
            ({ value }) =>
              (hasDiscounts || value !== 'discount') && (Object.keys(terms.plan).length > 0 || value !== 'plan'),
          )}
          value={terms.timing}
          onChange={(timing) => setValue('timing', timing)}
        />
      </FieldFrame>
      {terms.timing === 'date' && <DateField control={control} name="date" label="Pay date" />}
      {hasDiscounts && <SwitchField control={control} name="takeDiscounts" label="Take early-payment discounts" />}
    </Card>
  );
}
