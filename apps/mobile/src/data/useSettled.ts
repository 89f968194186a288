import { useState } from 'react';

const RECENT_MS = 60_000;

/** Whether a form may start from this query: a copy kept on the device gives way to the server's, if that can be had. */
export function useSettled(query: { currentData?: unknown; isFetching: boolean; fulfilledTimeStamp?: number }) {
  const [openedAt] = useState(Date.now);
  const [asked, setAsked] = useState(false);
  const [settled, setSettled] = useState(false);
  if (query.isFetching && !asked) setAsked(true);
  const isRecent = (query.fulfilledTimeStamp ?? 0) > openedAt - RECENT_MS;
  if (!settled && query.currentData !== undefined && (isRecent || (asked && !query.isFetching))) setSettled(true);
  return settled;
}
