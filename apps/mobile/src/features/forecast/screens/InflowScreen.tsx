import { type Forecast, type ExpectedInflow, REPEATS } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Card,
  ConfirmSheet,
  DateField,
  LeaveGuard,
  LoadFailure,
  NumberField,
  PageFrame,
  PickField,
  Spinner,
  TextField,
} from '@/components';
import { useForecastQuery, useInflowsQuery } from '@/data/endpoints/forecast';
import { REPEAT_NAMES } from '../components/Inflows';
import { useInflowForm } from '../hooks/useInflowForm';

const REPEAT_CHOICES = REPEATS.map((value) => ({ value, label: REPEAT_NAMES[value] }));

export function InflowScreen() {
  const { id, accountId } = useLocalSearchParams<{ id?: string; accountId?: string }>();
  const forecast = useForecastQuery({});
  const inflows = useInflowsQuery();
  // Kept once found, so that the form outlives the removal of its inflow.
  const [stored, setStored] = useState<ExpectedInflow>();
  const found = inflows.data?.items.find((inflow) => inflow.id === id);
  if (found && !stored) setStored(found);
  if (forecast.data && (stored || !id))
    return <InflowForm forecast={forecast.data} stored={stored} accountId={accountId} />;
  const error = forecast.error ?? inflows.error ?? (id && !found && !inflows.isFetching ? { status: 404 } : undefined);
  return (
    <PageFrame title="Inflow" nav="close">
      {error ? <LoadFailure error={error} onRetry={() => [forecast.refetch(), inflows.refetch()]} /> : <Spinner />}
    </PageFrame>
  );
}

function InflowForm({
  forecast: { accounts, today },
  stored,
  accountId,
}: {
  forecast: Forecast;
  stored?: ExpectedInflow;
  accountId?: string;
}) {
  const blank = {
    name: '',
    sourceAccountId: accountId ?? accounts[0]?.id,
    firstDate: today,
    repeat: 'once',
    lastDate: null,
  } as const;
  const form = useInflowForm(stored ?? blank, stored?.id);
  const { control, remove } = form;
  const [isRemoving, setRemoving] = useState(false);
  const currency = accounts.find(({ id }) => id === form.accountId)?.currency;
  return (
    <PageFrame
      title={stored ? 'Edit inflow' : 'New inflow'}
      nav="close"
      footer={<Button label="Save inflow" size="footer" loading={form.isSaving} onPress={form.save} />}
    >
      <Card variant="form">
        <TextField control={control} name="name" label="Name" hint="Such as a customer or a loan." />
        <PickField
          control={control}
          name="sourceAccountId"
          label="Into"
          options={accounts.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <NumberField control={control} name="amount" label="Amount" hint={currency && `In ${currency}.`} />
      </Card>
      <Card variant="form">
        <PickField control={control} name="repeat" label="How often" options={REPEAT_CHOICES} />
        <DateField control={control} name="firstDate" label={form.repeats ? 'First date' : 'Date'} />
        {form.repeats && (
          <DateField control={control} name="lastDate" label="Last date" hint="Leave empty if it goes on." optional />
        )}
      </Card>
      {remove && (
        <>
          <Button label="Remove inflow" variant="danger" onPress={() => setRemoving(true)} />
          <ConfirmSheet
            visible={isRemoving}
            danger
            title="Remove this inflow?"
            message="The forecast will no longer count it."
            confirmLabel="Remove"
            onConfirm={() => remove().finally(() => setRemoving(false))}
            onClose={() => setRemoving(false)}
          />
        </>
      )}
      <LeaveGuard when={form.hasChanges} />
    </PageFrame>
  );
}
