import type { Reason } from '@payables/domain';
import { isValidBIC, isValidIBAN } from 'ibantools';

export interface BankDetails {
  bankCode: string | null;
  accountNumber: string;
}

/** Without the spaces and dashes that people copy from paper. */
export const compactBankText = (text: string) => text.replace(/[\s-]/g, '').toUpperCase();

export const maskAccount = (accountNumber: string) =>
  `•••• ${accountNumber.slice(-Math.min(4, Math.floor(accountNumber.length / 2)))}`;

const ROUTING_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

const isRoutingNumber = (code: string) =>
  /^(?!0{9})\d{9}$/.test(code) &&
  ROUTING_WEIGHTS.reduce((sum, weight, place) => sum + weight * Number(code[place]), 0) % 10 === 0;

const fault = (field: keyof BankDetails, message: string): Reason => ({ code: 'invalid_bank_details', field, message });

/** Check digits catch a slip of the finger before it sends money astray. */
export function bankDetailFaults({ bankCode, accountNumber }: BankDetails): Reason[] {
  const faults: Reason[] = [];
  if (/^[A-Z]{2}\d{2}/.test(accountNumber)) {
    if (bankCode && !isValidBIC(bankCode)) faults.push(fault('bankCode', 'Enter a BIC of 8 or 11 characters.'));
    if (!isValidIBAN(accountNumber)) faults.push(fault('accountNumber', 'This IBAN has a mistake. Check each digit.'));
    return faults;
  }
  if (!bankCode) faults.push(fault('bankCode', 'Enter the routing number or BIC.'));
  else if (!isRoutingNumber(bankCode) && !isValidBIC(bankCode))
    faults.push(fault('bankCode', 'This is no valid routing number or BIC. Check each digit.'));
  if (!/^\d{4,17}$/.test(accountNumber))
    faults.push(fault('accountNumber', 'Enter an account number of 4 to 17 digits, or an IBAN.'));
  return faults;
}
