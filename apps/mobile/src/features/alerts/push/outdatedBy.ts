import type { Notification } from '@payables/domain';
import type { api } from '@/data';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

const DECIDED: Tags = ['Waiting', 'Dashboard', 'Activity'];
/** A payment's fate changes the balance of whatever it pays. */
const PAID: Tags = ['Payment', 'Invoice', 'Order', 'Expense', 'Dashboard', 'Activity'];

const BY_RECORD: Record<string, Tags | undefined> = {
  invoice: ['Invoice', ...DECIDED],
  purchase_order: ['Order', ...DECIDED],
  expense: ['Expense', ...DECIDED],
  payment: PAID,
  payments: PAID,
  restore: PAID,
  vendor: ['Vendor', 'Payment', 'Activity'],
  staff_bank: ['Payment', 'Activity'],
  ticket: ['Ticket'],
  intake: ['Invoice'],
  user: ['User', 'Pin'],
};

/** What must be read again once this alert has come. Only what is on screen is asked for. */
export const outdatedBy = ({ refType }: Notification): Tags => ['Alert', ...(BY_RECORD[refType] ?? ['Dashboard'])];
