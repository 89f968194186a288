import { zodResolver } from '@hookform/resolvers/zod';
import { type Forecast, type MinimumBody, minimumBody } from '@payables/domain';
import { useForm } from 'react-hook-form';
import { Button, NumberField, Sheet } from '@/components';
import { showFailure } from '@/data';
import { useSetMinimumMutation } from '@/data/endpoints/forecast';

interface Props {
  forecast: Forecast;
  accountId?: string;
  onClose: () => void;
}

export function MinimumSheet({ forecast: { minimum, currency }, accountId, onClose }: Props) {
  const [setMinimum, { isLoading }] = useSetMinimumMutation();
  const { control, handleSubmit, setError } = useForm<MinimumBody>({
    resolver: zodResolver(minimumBody),
    defaultValues: { accountId, minimum: minimum ?? undefined },
  });
  const save = async (body: MinimumBody) => {
    const { error } = await setMinimum(body);
    if (error) showFailure(error, setError);
    else onClose();
  };
  return (
    <Sheet visible title="Minimum balance" onClose={onClose}>
      <NumberField
        control={control}
        name="minimum"
        autoFocus
        label={`Minimum in ${currency}`}
        hint="Payers are alerted when the forecast falls under it."
      />
      <Button label="Save minimum" loading={isLoading} onPress={handleSubmit(save)} />
      {minimum !== null && (
        <Button label="Remove minimum" variant="text" onPress={() => save({ accountId, minimum: null })} />
      )}
    </Sheet>
  );
}
