import type { TicketStatus } from '@payables/domain';
import type { PillProps } from '@/components';

/** Amber marks the tickets that wait on the reader. */
export function statusPill(status: TicketStatus, isOperator: boolean): PillProps {
  if (status === 'resolved') return { label: 'Resolved', tone: 'good' };
  if (status === 'open') return { label: 'Open', tone: isOperator ? 'waiting' : 'info' };
  return isOperator ? { label: 'Awaiting user', tone: 'info' } : { label: 'Awaiting your reply', tone: 'waiting' };
}
