import { useState } from 'react';
import { toast } from '@/components';
import { showFailure } from '@/data';
import { useChangePortalLinkMutation } from '@/data/endpoints/orders';

type Step = 'send' | 'revoke-link';

export function useSending(id: string) {
  const [changeLink, { isLoading: busy }] = useChangePortalLinkMutation();
  const [asking, setAsking] = useState<Step>();
  const take = async (step: Step) => {
    const { error } = await changeLink({ id, step });
    if (error) return showFailure(error);
    setAsking(undefined);
    toast.success(step === 'send' ? 'Link ready' : 'Link revoked');
  };
  return { busy, asking, setAsking, send: () => take('send'), revoke: () => take('revoke-link') };
}
