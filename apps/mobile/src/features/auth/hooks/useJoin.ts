import { zodResolver } from '@hookform/resolvers/zod';
import { signInBody } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { joinCompany, signIn, toFailure, useSessionState } from '@/data';

export function useJoin(token: string, email: string) {
  const needsPassword = useSessionState() === 'signedOut';
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInBody),
    defaultValues: { email, password: '' },
  });

  async function join(password?: string) {
    setBusy(true);
    setRefusal(undefined);
    try {
      if (password) await signIn({ email, password });
      await joinCompany(token);
      router.replace('/');
    } catch (error) {
      setRefusal(toFailure(error).message);
      setBusy(false);
    }
  }

  const submit = needsPassword ? handleSubmit(({ password }) => join(password)) : () => join();
  return { control, needsPassword, busy, refusal, submit };
}
