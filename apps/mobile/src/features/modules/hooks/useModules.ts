import { can } from '@payables/domain';
import { router } from 'expo-router';
import { showFailure, useMe } from '@/data';
import { useUpdateProfileMutation } from '@/data/endpoints/account';
import { MODULES, type Module } from '../catalogue';

export function useModules() {
  const { user } = useMe();
  const [updateProfile] = useUpdateProfileMutation();
  const isNew = ({ key }: Module) => !user.seenModules.includes(key);
  const modules = MODULES.filter(({ access }) => can(user.role, access));

  const open = async (module: Module) => {
    router.push(module.href);
    if (!isNew(module)) return;
    const { error } = await updateProfile({ seenModules: [module.key] });
    if (error) showFailure(error);
  };

  return { modules, isNew, newCount: modules.filter(isNew).length, open };
}
