import { zodResolver } from '@hookform/resolvers/zod';
import { inviteBody, type User } from '@payables/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure } from '@/data';
import { useCreateResetLinkMutation, useUpdateMemberMutation } from '@/data/endpoints/company';
import { useLeaving } from '@/navigation/useLeaving';
import { ROLE_CHOICES } from '../people';
import { useLimitField } from './useLimitField';

const schema = inviteBody.omit({ email: true });

export function usePerson(person: User) {
  const [updateMember, update] = useUpdateMemberMutation();
  const [createResetLink, resetLink] = useCreateResetLinkMutation();
  const { left, leave } = useLeaving();
  const [confirming, setConfirming] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { role: person.role ?? 'employee', approvalLimit: person.approvalLimit },
  });
  const role = useWatch({ control, name: 'role' });
  const limitField = useLimitField(role);

  return {
    control,
    roleHint: ROLE_CHOICES.find(({ value }) => value === role)?.note,
    limitField,
    unsaved: formState.isDirty && !left,
    saving: update.isLoading,
    save: handleSubmit(async (values) => {
      const approvalLimit = limitField ? (values.approvalLimit ?? null) : null;
      const { error } = await updateMember({ id: person.id, role: values.role, approvalLimit });
      if (error) return showFailure(error, setError);
      flash.success('Changes saved');
      leave();
    }),
    confirming,
    setConfirming,
    setActive: async (active: boolean) => {
      const { error } = await updateMember({ id: person.id, active });
      if (error) return showFailure(error);
      setConfirming(false);
      flash.success(active ? `${person.name} can sign in again` : `${person.name} is deactivated`);
    },
    link: resetLink.data,
    creatingLink: resetLink.isLoading,
    createLink: async () => {
      const { error } = await createResetLink(person.id);
      if (error) showFailure(error);
    },
  };
}
