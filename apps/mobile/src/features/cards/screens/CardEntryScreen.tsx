import { zodResolver } from '@hookform/resolvers/zod';
import { cardEntryBody, type CardEntry } from '@payables/domain';
import { useForm } from 'react-hook-form';
import { Button, Card, DateField, LeaveGuard, NumberField, PageFrame, TextField } from '@/components';
import { showFailure, useMe } from '@/data';
import { useEnterChargeMutation } from '@/data/endpoints/cards';
import { useLeaving } from '@/navigation/useLeaving';

export function CardEntryScreen() {
  const { company } = useMe();
  const [enter, { isLoading }] = useEnterChargeMutation();
  const { left, leave } = useLeaving();
  const { control, handleSubmit, setError, formState } = useForm<CardEntry>({
    resolver: zodResolver(cardEntryBody),
    defaultValues: { cardLast4: '', merchant: '', date: company.today },
  });
  const save = handleSubmit(async (entry) => {
    const { error } = await enter(entry);
    if (error) return showFailure(error, setError);
    leave();
  });
  return (
    <PageFrame
      title="New transaction"
      nav="close"
      footer={<Button label="Save" size="footer" loading={isLoading} onPress={save} />}
    >
      <Card variant="form">
        <TextField
          control={control}
          name="cardLast4"
          label="Last 4 digits of the card"
          keyboardType="number-pad"
          maxLength={4}
        />
        <TextField control={control} name="merchant" label="Merchant" />
        <NumberField
          control={control}
          name="amount"
          label={`Amount in ${company.baseCurrency}`}
          hint="Negative for a refund."
          signed
        />
        <DateField control={control} name="date" label="Date" />
      </Card>
      <LeaveGuard when={formState.isDirty && !left} />
    </PageFrame>
  );
}
