import type { Payment, PaymentStatus, Rail } from '@payables/domain';
import type { PillProps } from '@/components';

export const STATUS_PILLS: Record<PaymentStatus, PillProps> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  processing: { label: 'Processing', tone: 'waiting' },
  paid: { label: 'Paid', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const RAIL_NAMES: Record<Rail, string> = {
  nacha: 'US bank (ACH file)',
  pain001: 'IBAN account (ISO 20022 file)',
  manual: 'Cheques and manual payments',
  stand_in: 'Demo bank',
};

export const METHOD_NAMES = { transfer: 'Bank transfer', manual: 'Cheque or manual' } as const;

export const isLive = ({ status }: Payment) => status === 'scheduled' || status === 'processing';
export const labelsOf = ({ allocations }: Payment) => allocations.map(({ label }) => label).join(', ');

export function pillsOf({ status, attention }: Payment): PillProps[] {
  if (!attention) return [STATUS_PILLS[status]];
  const isRoutine = attention.code === 'needs_bank_file';
  return [STATUS_PILLS[status], isRoutine ? { label: 'Needs a bank file' } : { label: 'Needs attention', tone: 'bad' }];
}
