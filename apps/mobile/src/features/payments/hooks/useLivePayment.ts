import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '@/data';
import { MONEY_TAGS, usePaymentQuery } from '@/data/endpoints/payments';
import { isLive } from '../wording';

const POLL_MS = 2_000;

/** Follows a payment until it settles, and has its invoices read again when its status moves. */
export function useLivePayment(id: string) {
  const dispatch = useDispatch();
  const { currentData: data, error, refetch } = usePaymentQuery(id);
  usePaymentQuery(id, { skip: !data || !isLive(data), pollingInterval: POLL_MS, skipPollingIfUnfocused: true });
  const status = data?.status;
  const seen = useRef(status);
  useEffect(() => {
    if (seen.current && status !== seen.current) dispatch(api.util.invalidateTags([...MONEY_TAGS]));
    seen.current = status;
  }, [dispatch, status]);
  return { data, error, refetch };
}
