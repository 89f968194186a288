import type { TicketStatus } from '@payables/domain';
import { useState } from 'react';
import { useMe } from '@/data';
import { useTicketsInfiniteQuery } from '@/data/endpoints/tickets';

/** Alerts go only to a ticket's author, so the operator's screens ask again by themselves. */
export const deskPolling = (isOperator: boolean) => ({
  pollingInterval: isOperator ? 15_000 : 0,
  skipPollingIfUnfocused: true,
});

export function useTickets() {
  const { isOperator } = useMe().user;
  const [status, setStatus] = useState<TicketStatus>('open');
  const query = useTicketsInfiniteQuery(isOperator ? { status } : {}, deskPolling(isOperator));
  return { isOperator, status, setStatus, query };
}
