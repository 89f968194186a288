import { useForm } from 'react-hook-form';
import { Button, NumberField, Sheet } from '@/components';

interface Props {
  title: string;
  label: string;
  hint: string;
  initial: number;
  signed?: boolean;
  problemWith: (amount?: number) => string | undefined;
  onSave: (amount: number) => unknown;
  onClose: () => void;
}

export function AmountSheet({ title, initial, problemWith, onSave, onClose, ...field }: Props) {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { amount: initial } });
  const save = handleSubmit(({ amount }) => {
    const message = problemWith(amount);
    return message ? setError('amount', { message }) : onSave(amount);
  });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <NumberField control={control} name="amount" autoFocus {...field} />
      <Button label="Save amount" loading={formState.isSubmitting} onPress={save} />
    </Sheet>
  );
}
