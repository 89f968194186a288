import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '@/data';
import { useLatestAlertQuery } from '@/data/endpoints/alerts';

const POLL_MS = 10_000;

/** A new alert means that a colleague changed a record, so whatever is on screen is read again. */
export function useAlertPolling(): void {
  const dispatch = useDispatch();
  const { data } = useLatestAlertQuery(undefined, { pollingInterval: POLL_MS, skipPollingIfUnfocused: true });
  const newest = data && (data.items[0]?.id ?? 'none');
  const seen = useRef(newest);
  useEffect(() => {
    if (seen.current && newest && newest !== seen.current) {
      dispatch(
        api.util.invalidateTags([
          'Alert',
          'Invoice',
          'Order',
          'Expense',
          'Vendor',
          'Waiting',
          'Dashboard',
          'Activity',
          'Payment',
          'Ticket',
        ]),
      );
    }
    seen.current = newest;
  }, [dispatch, newest]);
}
