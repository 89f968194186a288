import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordBody } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { resetPassword, toFailure } from '@/data';

const schema = resetPasswordBody.pick({ password: true });

export function usePasswordReset() {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const [refusal, setRefusal] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  return {
    control,
    refusal: token ? refusal : 'This link is incomplete. Open the whole link that your admin sent you.',
    busy: formState.isSubmitting,
    submit: handleSubmit(({ password }) =>
      resetPassword({ token: token ?? '', password }).catch((error: unknown) => setRefusal(toFailure(error).message)),
    ),
    openSignIn: () => router.replace('/sign-in'),
  };
}
