/** What a bank says of one payment, or of all the others in a batch or file. */
export interface Answer {
  about: 'payment' | 'batch' | 'file';
  reference: string;
  /** Accepted is not settled. */
  outcome: 'accepted' | 'paid' | 'failed';
  reason?: string;
  amount?: number;
  bookedOn?: string;
  /** Refused only because the bank had this same id before. */
  isRepeat?: true;
}

export interface BankReport {
  /** The accounts that a statement is for. */
  accounts: string[];
  /** The most specific first. */
  answers: Answer[];
  /** What the bank says besides, which settles nothing. */
  remarks: { reference: string; why: string }[];
}

export class UnreadableReport extends Error {}

const TAKEN_FOR_DUPLICATE =
  'The bank took this for a duplicate. Check that no first copy was paid before you pay again';

const REASONS: Record<string, string> = {
  R01: 'There was not enough money in the account',
  R02: 'The account is closed',
  R03: 'The account was not found',
  R04: 'The account number is not valid',
  R06: 'Your bank asked for it back',
  R12: 'The account has moved to another bank',
  R13: 'The routing number is not valid',
  R14: 'The account holder can no longer act',
  R15: 'The account holder has died',
  R16: 'The account is frozen',
  R20: 'The account takes no transfers',
  R23: 'The payee refused the payment',
  R24: TAKEN_FOR_DUPLICATE,
  AC01: 'The account number is not valid',
  AC03: 'The account number is not valid',
  AC04: 'The account is closed',
  AC06: 'The account is blocked',
  AG02: 'The bank does not allow this kind of transfer',
  AG01: 'The account takes no transfers',
  AM04: 'There was not enough money in the account',
  AM05: TAKEN_FOR_DUPLICATE,
  BE04: "The payee's address is missing",
  CNOR: "The payee's bank takes no such transfers",
  DT01: 'The bank did not accept the date',
  DU01: 'The bank already had this file',
  FF01: 'The bank could not read the file',
  MD07: 'The account holder has died',
  MS02: 'The payee refused the payment',
  RC01: 'The bank code is not valid',
};

export const explainReason = (code = '', bankWords = '') =>
  `${REASONS[code] ?? (bankWords.slice(0, 500) || 'The bank refused the payment')}${code ? ` (${code.slice(0, 35)})` : ''}`;
