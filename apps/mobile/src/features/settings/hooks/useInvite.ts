import { zodResolver } from '@hookform/resolvers/zod';
import { can, inviteBody, type Role } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { serverAddress, showFailure, useMe } from '@/data';
import { useServerInfoQuery } from '@/data/endpoints/account';
import { useInviteMemberMutation } from '@/data/endpoints/company';
import { ROLE_CHOICES } from '../people';
import { useLimitField } from './useLimitField';

export function useInvite() {
  const { user, company } = useMe();
  const again = useLocalSearchParams<{ email?: string; role?: Role; limit?: string }>();
  const [inviteMember, invite] = useInviteMemberMutation();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(inviteBody),
    defaultValues: {
      email: again.email ?? '',
      role: again.role ?? 'clerk',
      approvalLimit: again.limit ? Number(again.limit) : undefined,
    },
  });
  const role = useWatch({ control, name: 'role' });
  const limitField = useLimitField(role);

  const sendsMail = !!useServerInfoQuery(serverAddress()).data?.sendsMail;

  return {
    control,
    sendsMail,
    roles: ROLE_CHOICES.filter(({ value }) => can(user.role, 'administer') || !can(value, 'review')),
    roleHint: ROLE_CHOICES.find(({ value }) => value === role)?.note,
    limitField,
    link: invite.data,
    recipient: invite.originalArgs?.email ?? '',
    saving: invite.isLoading,
    save: handleSubmit(async ({ approvalLimit, ...values }) => {
      const { error } = await inviteMember({
        ...values,
        companyId: company.id,
        approvalLimit: limitField ? approvalLimit : undefined,
      });
      if (error) showFailure(error, setError);
    }),
    startOver: () => {
      invite.reset();
      reset({ email: '', role: 'clerk' });
    },
  };
}
