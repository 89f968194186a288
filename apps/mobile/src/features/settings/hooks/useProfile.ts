import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordBody, profileBody } from '@payables/domain';
import { useForm } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useChangePasswordMutation, useUpdateProfileMutation } from '@/data/endpoints/account';

const nameSchema = profileBody.pick({ name: true }).required();

export function useNameForm() {
  const { user } = useMe();
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: user.name },
  });
  const save = handleSubmit(async (values) => {
    const { error } = await updateProfile(values);
    if (error) return showFailure(error, setError);
    flash.success('Name saved');
  });
  return { control, email: user.email, saving: isLoading, save };
}

export function usePasswordForm() {
  const [changePassword, { isLoading }] = useChangePasswordMutation();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(changePasswordBody),
    defaultValues: { currentPassword: '', password: '' },
  });
  const save = handleSubmit(async (values) => {
    const { error } = await changePassword(values);
    if (error) return showFailure(error, setError);
    reset();
    flash.success('Password changed');
  });
  return { control, saving: isLoading, save };
}
