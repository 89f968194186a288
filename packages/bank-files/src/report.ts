/** What a bank says of one payment, or of all the others in a batch or file. */
export interface Answer {
  about: 'payment' | 'batch' | 'file';
  reference: string;
  /** Accepted is not settled. */
  outcome: 'accepted' | 'paid' | 'failed';
  reason?: string;
  amount?: number;
}

export interface BankReport {
  /** The accounts that a statement is for. */
  accounts: string[];
  /** The most specific first. */
  answers: Answer[];
}

export class UnreadableReport extends Error {}

const REASONS: Record<string, string> = {
  R01: 'There was not enough money in the account',
  R02: 'The account is closed',
  R03: 'The account was not found',
  R04: 'The account number is not valid',
  R16: 'The account is frozen',
  R20: 'The account takes no transfers',
  R23: 'The payee refused the payment',
  R24: 'The bank took this for a duplicate',
  AC01: 'The account number is not valid',
  AC03: 'The account number is not valid',
  AC04: 'The account is closed',
  AC06: 'The account is blocked',
  AG01: 'The account takes no transfers',
  AM04: 'There was not enough money in the account',
  AM05: 'The bank took this for a duplicate',
  DT01: 'The bank did not accept the date',
  DU01: 'The bank already had this file',
  FF01: 'The bank could not read the file',
  RC01: 'The bank code is not valid',
};

export const explainReason = (code = '', bankWords = '') =>
  `${REASONS[code] ?? (bankWords.slice(0, 500) || 'The bank refused the payment')}${code ? ` (${code.slice(0, 35)})` : ''}`;
