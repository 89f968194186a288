import { daysBetween, type Day, type OrderStatus, type PurchaseOrder } from '@payables/domain';
import type { PillProps } from '@/components';
import { formatCount, formatFullDate } from '@/format';
import type { Tone } from '@/theme';

export const statusLook: Record<OrderStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  pending: { label: 'Awaiting approval', tone: 'waiting' },
  approved: { label: 'Approved', tone: 'good' },
  sent: { label: 'Sent', tone: 'info' },
  partially_received: { label: 'Partly received', tone: 'info' },
  received: { label: 'Received', tone: 'good' },
  closed: { label: 'Closed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const awaitsGoods = ({ awaitedBy }: PurchaseOrder) => !!awaitedBy;

/** Approved, with nothing sent or delivered yet, or a revision that the vendor has not been sent. */
export const awaitsSending = ({ actions, sending, status, revision }: PurchaseOrder) =>
  actions.includes('send') && !sending && (status === 'approved' || revision > 1);

export const openProposal = (order: PurchaseOrder) =>
  order.proposal?.state === 'open' && awaitsGoods(order) ? order.proposal : undefined;

/** Has an approved revision, so goods and invoices can exist for it. */
export const wasApproved = ({ status, revision }: PurchaseOrder) =>
  revision > 1 || !['draft', 'pending', 'cancelled'].includes(status);

/** What the vendor has said, while it still matters. */
function answerPill(order: PurchaseOrder): PillProps | undefined {
  if (openProposal(order)) return { label: 'New date proposed', tone: 'waiting' };
  if (order.status !== 'sent') return undefined;
  if (order.decline) return { label: 'Declined', tone: 'bad' };
  if (order.acknowledgement) return { label: 'Acknowledged', tone: 'good' };
  return order.sending?.link === 'live' && order.sending.mail?.state === 'failed'
    ? { label: 'Email failed', tone: 'bad' }
    : undefined;
}

export function pillsOf(order: PurchaseOrder): PillProps[] {
  const { status, revision, approvals } = order;
  const sentBack = status === 'draft' && approvals.at(-1)?.decision === 'rejected';
  const state: PillProps = sentBack ? { label: 'Sent back', tone: 'bad' } : statusLook[status];
  return [state, answerPill(order), revision > 1 && { label: `Revision ${revision}` }].filter((pill) => !!pill);
}

export function timingOf({ awaitedBy, deliveryDate }: PurchaseOrder, today: Day): { text: string; tone?: Tone } {
  const daysLate = awaitedBy ? daysBetween(awaitedBy, today) : -1;
  if (daysLate < 0) return { text: `Delivery ${formatFullDate(deliveryDate)}` };
  if (daysLate === 0) return { text: 'Expected today', tone: 'waiting' };
  return { text: `${formatCount(daysLate, 'day')} late`, tone: 'bad' };
}
