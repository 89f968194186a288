import { useSyncExternalStore } from 'react';
import { useOnline } from '../connection';
import { store } from '../store';
import { LENT } from './middleware';

/** An answer newer than this is being refreshed as a matter of course, and needs no remark. */
const FRESH_MS = 60_000;

/** When a query's `data` came from the server, if it may be out of date by now. */
export function useAge(data: unknown): number | undefined {
  const online = useOnline();
  const read = () => {
    const entry =
      data === undefined ? undefined : Object.values(store.getState().api.queries).find((one) => one?.data === data);
    const { status, requestId, startedTimeStamp = 0, fulfilledTimeStamp: at } = entry ?? {};
    if (!at) return undefined;
    const isOld = status === 'pending' ? startedTimeStamp - at > FRESH_MS : status === 'rejected' || requestId === LENT;
    return !online || isOld ? at : undefined;
  };
  return useSyncExternalStore(store.subscribe, read, read);
}
