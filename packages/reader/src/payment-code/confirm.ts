import type { InvoiceReading } from '@payables/domain';
import { squash } from '../values/index.ts';
import type { PaymentCode } from './parse.ts';

const FIELDS = ['iban', 'vendorName', 'currency', 'total', 'number', 'issueDate'] as const;

const agree = (read: string | number, coded: string | number) =>
  typeof read === 'string' && typeof coded === 'string' ? squash(read) === squash(coded) : read === coded;

/**
 * Holds what was read from the print against the payment code. Agreement makes a field sure. The code fills gaps and
 * replaces guesses, but never as sure: it may name a factor instead of the seller, or only a part of the total.
 */
export function confirmWith(code: PaymentCode, reading: InvoiceReading): InvoiceReading {
  const confirmed = { ...reading, evidence: { ...reading.evidence } };
  for (const field of FIELDS) {
    const [read, coded, found] = [reading[field], code[field], reading.evidence[field]];
    if (!coded) continue;
    if (read !== undefined && agree(read, coded)) {
      confirmed.evidence[field] = { ...found, sure: true };
    } else if (!found?.sure) {
      Object.assign(confirmed, { [field]: coded });
      confirmed.evidence[field] = { sure: field === 'currency' };
    } else if (field === 'iban') {
      // A code that pays another account than the printed one is worth a person's look.
      confirmed.evidence.iban = { ...found, sure: false };
    }
  }
  return confirmed;
}
