import type { Expense, ExpenseStatus } from '@payables/domain';
import type { PillProps } from '@/components';

const STATUS_PILLS: Record<ExpenseStatus, PillProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  pending: { label: 'Awaiting approval', tone: 'waiting' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
  reimbursed: { label: 'Reimbursed', tone: 'good' },
};

/** An approved claim stays `approved` until its payment is made. */
export const statusOf = ({ status, payDate }: Expense): PillProps =>
  status === 'approved' && payDate ? { label: 'Payment scheduled', tone: 'info' } : STATUS_PILLS[status];

export const PAID_BY: Record<Expense['paidBy'], string> = { personal: 'Personal', company_card: 'Company card' };

export const CATEGORIES = ['Travel', 'Meals', 'Lodging', 'Fuel', 'Supplies', 'Software', 'Training', 'Other'];
