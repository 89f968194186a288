import type { Expense, ExpenseStatus } from '@payables/domain';
import type { PillProps } from '@/components';

export const STATUS_PILLS: Record<ExpenseStatus, PillProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  pending: { label: 'Awaiting approval', tone: 'waiting' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
  reimbursed: { label: 'Reimbursed', tone: 'good' },
};

export const PAID_BY: Record<Expense['paidBy'], string> = { personal: 'Personal', company_card: 'Company card' };

export const CATEGORIES = ['Travel', 'Meals', 'Lodging', 'Fuel', 'Supplies', 'Software', 'Training', 'Other'];
