import type { Invitation } from '@payables/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useLocalSearchParams } from 'expo-router';
import { toFailure } from '@/data';
import { useInvitationQuery } from '@/data/endpoints/account';

function greeting(invitation: Invitation | undefined) {
  if (!invitation?.companyName) return { headline: 'Create your account', subline: 'Next, you set up your company.' };
  return { headline: `Join ${invitation.companyName}`, subline: `You are invited with the ${invitation.role} role.` };
}

/** What the link that opened this page is for. */
export function useInvitation() {
  const token = useLocalSearchParams<{ token?: string }>().token || undefined;
  const { data, error, isLoading } = useInvitationQuery(token ?? skipToken, { refetchOnFocus: false });
  return {
    token,
    email: data?.email,
    hasAccount: !!data?.hasAccount,
    greeting: greeting(data),
    checking: isLoading,
    ended: !!error && !data && [404, 410, 422].includes(toFailure(error).status),
  };
}
