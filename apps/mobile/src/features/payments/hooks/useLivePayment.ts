import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '@/data';
import { MONEY_TAGS, usePaymentQuery } from '@/data/endpoints/payments';
import { isLive } from '../wording';

/** A settled payment is still watched, more slowly, since the bank can return it. */
export const pollWhile = (live: boolean) => ({ pollingInterval: live ? 2_000 : 15_000, skipPollingIfUnfocused: true });

/** Has invoices, balances and alerts read again when `standing` moves. */
export function useMoneyRefresh(standing: string | undefined) {
  const dispatch = useDispatch();
  const seen = useRef(standing);
  useEffect(() => {
    if (seen.current && standing && standing !== seen.current) dispatch(api.util.invalidateTags([...MONEY_TAGS]));
    seen.current = standing;
  }, [dispatch, standing]);
}

export function useLivePayment(id: string) {
  const { currentData: data, error, refetch } = usePaymentQuery(id);
  usePaymentQuery(id, { skip: !data, ...pollWhile(!!data && isLive(data)) });
  useMoneyRefresh(data?.status);
  return { data, error, refetch };
}
