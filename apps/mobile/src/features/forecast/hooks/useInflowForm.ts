import { zodResolver } from '@hookform/resolvers/zod';
import { type InflowBody, inflowBody } from '@payables/domain';
import { useEffect, useState } from 'react';
import { type DefaultValues, useForm, useWatch } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure } from '@/data';
import { useRemoveInflowMutation, useSaveInflowMutation } from '@/data/endpoints/forecast';
import { goBack } from '@/navigation';

export function useInflowForm(defaultValues: DefaultValues<InflowBody>, id?: string) {
  const { control, handleSubmit, setError, formState } = useForm<InflowBody>({
    resolver: zodResolver(inflowBody),
    defaultValues,
  });
  const [repeat, accountId] = useWatch({ control, name: ['repeat', 'sourceAccountId'] });
  const [saveInflow, saving] = useSaveInflowMutation();
  const [removeInflow] = useRemoveInflowMutation();
  const [isDone, setDone] = useState(false);
  // Leaves once the guard against losing changes is off.
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);
  const finish = (message: string, { error }: { error?: unknown }) => {
    if (error) return showFailure(error, setError);
    flash.success(message);
    setDone(true);
  };
  return {
    control,
    accountId,
    repeats: repeat !== 'once',
    hasChanges: formState.isDirty && !isDone,
    isSaving: saving.isLoading,
    save: handleSubmit(async (body) => finish('Inflow saved', await saveInflow({ ...body, id }))),
    remove: id ? async () => finish('Inflow removed', await removeInflow(id)) : undefined,
  };
}
