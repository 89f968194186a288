import { ATTENTION_LABELS, type Payment, type PaymentOrder, type PaymentStatus, type Rail } from '@payables/domain';
import type { PillProps } from '@/components';
import { openRecord } from '@/navigation';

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

export const wayOf = ({ method, chequeNumber }: Pick<PaymentOrder, 'method' | 'chequeNumber'>) =>
  chequeNumber ? `Cheque ${chequeNumber}` : METHOD_NAMES[method];

export const openBankDetails = ({ payeeType, payeeId }: Pick<Payment, 'payeeType' | 'payeeId'>) =>
  openRecord(payeeType === 'vendor' ? 'vendor' : 'staff_bank', payeeId);

export const isLive = ({ status }: Payment) => status === 'scheduled' || status === 'processing';
export const labelsOf = ({ allocations }: Payment) => allocations.map(({ label }) => label).join(', ');

const ATTENTION_PILLS: Record<string, PillProps | undefined> = {
  needs_bank_file: { label: 'Needs a bank file', tone: 'info' },
  no_answer: { label: ATTENTION_LABELS.unanswered, tone: 'bad' },
  paid_after_failed: { label: 'In doubt', tone: 'bad' },
};

export function pillsOf({ status, attention, lapsedDiscount }: Payment): PillProps[] {
  const pills = [STATUS_PILLS[status]];
  if (attention) pills.push(ATTENTION_PILLS[attention.code] ?? { label: 'Held', tone: 'bad' });
  if (lapsedDiscount > 0) pills.push({ label: 'Discount missed', tone: 'waiting' });
  return pills;
}
