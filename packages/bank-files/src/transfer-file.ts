import type { Day, MinorUnits } from '@payables/domain';
import anyAscii from 'any-ascii';

export interface Party {
  name: string;
  bankCode: string | null;
  accountNumber: string;
  town?: string | null;
  country?: string | null;
}

export interface CreditTransfer {
  /** The trace number or EndToEndId. */
  reference: string;
  payee: Party;
  isStaff: boolean;
  amount: MinorUnits;
  payDate: Day;
  /** Of the invoices that it pays; for staff, what each expense was. */
  numbers: string[];
}

export interface TransferFile {
  messageId: string;
  /** On the company's clock, as YYYY-MM-DDThh:mm:ss. */
  createdAt: string;
  /** How many files this account made earlier on the same day. */
  earlierToday: number;
  currency: string;
  payer: Party & { originatorId: string | null };
  transfers: CreditTransfer[];
}

/** Text in the restricted Latin set of SEPA, which ACH takes too. */
export const bankText = (text: string, length?: number) =>
  anyAscii(text)
    .replaceAll('&', '+')
    .replace(/[^A-Za-z0-9/?:().,'+-]+/g, ' ')
    .trim()
    .slice(0, length) || 'NOTPROVIDED';

/** As many whole numbers as fit. One that was cut short could name another of the payee's invoices. */
export function listNumbers(numbers: string[], length: number) {
  const plain = numbers.map((number) => bankText(number));
  const lists = plain.map((_, left) => plain.slice(0, plain.length - left).join(', ') + (left ? ` +${left} more` : ''));
  return lists.find((list) => list.length <= length) ?? 'See advice';
}
