import { zodResolver } from '@hookform/resolvers/zod';
import { signUpBody, type Invitation } from '@payables/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { showFailure, signUp, toFailure } from '@/data';
import { useInvitationQuery } from '@/data/endpoints/account';

function greeting(invitation: Invitation | undefined) {
  if (!invitation?.companyName) return { headline: 'Create your account', subline: 'Next, you set up your company.' };
  return { headline: `Join ${invitation.companyName}`, subline: `You are invited with the ${invitation.role} role.` };
}

export function useSignUp() {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const invitation = useInvitationQuery(token || skipToken, { refetchOnFocus: false });
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(signUpBody),
    defaultValues: { name: '', email: '', password: '' },
  });

  const invitedEmail = invitation.data?.email;
  useEffect(() => {
    if (invitedEmail) setValue('email', invitedEmail);
  }, [invitedEmail, setValue]);

  const failure = invitation.error && !invitation.data ? toFailure(invitation.error) : undefined;
  return {
    ...greeting(invitation.data),
    control,
    checking: invitation.isLoading,
    linkEnded: failure !== undefined && [404, 410, 422].includes(failure.status),
    emailFixed: !!invitedEmail,
    busy: formState.isSubmitting,
    submit: handleSubmit((values) =>
      signUp({ ...values, inviteToken: token || undefined }).catch((error: unknown) => showFailure(error, setError)),
    ),
    openSignIn: () => router.replace('/sign-in'),
  };
}
