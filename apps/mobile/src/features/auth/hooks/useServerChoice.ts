import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { serverAnswers, switchServer, tidyServerAddress } from '@/data';

const schema = z.object({
  address: z.string().transform(tidyServerAddress).pipe(z.url('Enter an address, such as payables.example.com.')),
});

export function useServerChoice(current: string, onChosen: (address: string) => void) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { address: current },
  });
  const connect = handleSubmit(async ({ address }) => {
    if (!(await serverAnswers(address))) {
      return setError('address', { message: `No Payables server answers at ${address}. Check the address.` });
    }
    await switchServer(address);
    onChosen(address);
  });
  return { control, connect, connecting: formState.isSubmitting };
}
