import { zodResolver } from '@hookform/resolvers/zod';
import { pinBody } from '@payables/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, Card, Copy, TextField, flash } from '@/components';
import { showFailure } from '@/data';
import { useSetPinMutation } from '@/data/endpoints/payments';
import { PIN_LENGTH } from '../hooks/usePinEntry';

const pinForm = pinBody
  .extend({ repeat: z.string() })
  .refine(({ pin, repeat }) => pin === repeat, { path: ['repeat'], message: 'The two PINs differ.' });
const digits = {
  secureTextEntry: true,
  keyboardType: 'number-pad',
  maxLength: PIN_LENGTH,
  autoComplete: 'off',
} as const;

export function PinForm({ isSet, onSaved }: { isSet: boolean; onSaved?: () => void }) {
  const [setPin, { isLoading }] = useSetPinMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(pinForm),
    defaultValues: { password: '', pin: '', repeat: '' },
  });
  const save = handleSubmit(async ({ password, pin }) => {
    const { error } = await setPin({ password, pin });
    if (error) return showFailure(error, setError);
    flash.success('PIN saved');
    onSaved?.();
  });
  return (
    <Card variant="form">
      <Copy muted>
        {isSet
          ? 'To change your PIN, or if you forgot it, choose a new one.'
          : 'Choose six digits. You will enter them to confirm each payment run.'}
      </Copy>
      <TextField
        control={control}
        name="password"
        label="Your password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      <TextField control={control} name="pin" label="New PIN" {...digits} />
      <TextField control={control} name="repeat" label="Repeat the PIN" {...digits} />
      <Button label="Save PIN" loading={isLoading} onPress={save} />
    </Card>
  );
}
