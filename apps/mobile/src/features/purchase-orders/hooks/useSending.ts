import type { PurchaseOrder } from '@payables/domain';
import { useState } from 'react';
import { flash } from '@/components';
import { showFailure } from '@/data';
import { useChangePortalLinkMutation, useOrderQuery } from '@/data/endpoints/orders';

type Step = 'send' | 'revoke-link';

const POLL_MS = 2_000;

export function useSending({ id, sending }: PurchaseOrder) {
  const [changeLink, { isLoading: busy }] = useChangePortalLinkMutation();
  const [asking, setAsking] = useState<Step>();
  useOrderQuery(id, {
    skip: sending?.mail?.state !== 'waiting',
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
  });
  const take = async (step: Step) => {
    const { data, error } = await changeLink({ id, step });
    if (!data) return showFailure(error);
    setAsking(undefined);
    const mail = data.sending?.mail;
    if (step === 'revoke-link') flash.success('Link revoked');
    else flash.success(mail ? `Sending to ${mail.to}` : 'Link ready');
  };
  return { busy, asking, setAsking, send: () => take('send'), revoke: () => take('revoke-link') };
}
