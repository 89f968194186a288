import { zodResolver } from '@hookform/resolvers/zod';
import { signUpBody } from '@payables/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { showFailure, signUp } from '@/data';
import { useInvitation } from './useInvitation';

export function useSignUp() {
  const { token, email, greeting, checking, ended } = useInvitation();
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(signUpBody),
    defaultValues: { name: '', email: '', password: '' },
  });

  useEffect(() => {
    if (email) setValue('email', email);
  }, [email, setValue]);

  return {
    ...greeting,
    control,
    checking,
    linkEnded: ended,
    emailFixed: !!email,
    busy: formState.isSubmitting,
    submit: handleSubmit((values) =>
      signUp({ ...values, inviteToken: token }).catch((error: unknown) => showFailure(error, setError)),
    ),
    openSignIn: () => router.replace('/sign-in'),
  };
}
