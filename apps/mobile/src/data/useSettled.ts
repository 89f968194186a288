import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

const RECENT_MS = 60_000;

type Query = { currentData?: unknown; isFetching: boolean; startedTimeStamp?: number; fulfilledTimeStamp?: number };

/** Whether a form may start from this query: a copy kept on the device gives way to the server's, if that can be had. */
export function useSettled({ currentData, isFetching, startedTimeStamp = 0, fulfilledTimeStamp = 0 }: Query): boolean {
  // An edit may be in the outbox because the record has changed, so however new the copy is, it will not do.
  const { queued } = useLocalSearchParams<{ queued?: string }>();
  const [recent] = useState(() => Date.now() - (queued ? 1 : RECENT_MS));
  const [settled, setSettled] = useState(false);
  const hasAsked = fulfilledTimeStamp > recent || (startedTimeStamp > recent && !isFetching);
  if (!settled && currentData !== undefined && hasAsked) setSettled(true);
  return settled;
}
