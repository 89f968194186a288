import { daysBetween, type Day, type OrderStatus, type PurchaseOrder } from '@payables/domain';
import type { PillProps } from '@/components';
import { formatCount, formatDate } from '@/format';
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

export const AWAITING_GOODS: readonly OrderStatus[] = ['approved', 'sent', 'partially_received'];
export const awaitsGoods = ({ status }: PurchaseOrder) => AWAITING_GOODS.includes(status);

/** Has an approved revision, so goods and invoices can exist for it. */
export const wasApproved = ({ status, revision }: PurchaseOrder) =>
  revision > 1 || !['draft', 'pending', 'cancelled'].includes(status);

export function pillsOf({ status, revision, approvals }: PurchaseOrder): PillProps[] {
  const sentBack = status === 'draft' && approvals.at(-1)?.decision === 'rejected';
  const state: PillProps = sentBack ? { label: 'Sent back', tone: 'bad' } : statusLook[status];
  return revision > 1 ? [state, { label: `Revision ${revision}` }] : [state];
}

export function timingOf(order: PurchaseOrder, today: Day): { text: string; tone?: Tone } {
  const daysLate = daysBetween(order.deliveryDate, today);
  if (!awaitsGoods(order) || daysLate < 0) return { text: `Delivery ${formatDate(order.deliveryDate)}` };
  if (daysLate === 0) return { text: 'Expected today', tone: 'waiting' };
  return { text: `${formatCount(daysLate, 'day')} late`, tone: 'bad' };
}
