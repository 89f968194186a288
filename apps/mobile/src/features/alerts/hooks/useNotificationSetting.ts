import { serverAddress, showFailure, useMe } from '@/data';
import { useServerInfoQuery, useUpdateProfileMutation } from '@/data/endpoints/account';
import { useNotificationAccess } from './useNotificationAccess';

export function useNotificationSetting() {
  const { email, pushEnabled } = useMe().user;
  const { access, ask } = useNotificationAccess();
  const [updateProfile, { isLoading, originalArgs }] = useUpdateProfileMutation();
  const sendsMail = useServerInfoQuery(serverAddress()).data?.sendsMail;
  return {
    enabled: isLoading ? !!originalArgs?.pushEnabled : pushEnabled,
    access,
    ask,
    email,
    sendsMail,
    async setEnabled(enabled: boolean) {
      const { error } = await updateProfile({ pushEnabled: enabled });
      if (error) return showFailure(error);
      if (enabled && access === 'askable') await ask();
    },
  };
}
