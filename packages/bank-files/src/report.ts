/** What a bank says of one payment, or of all the others in a batch or file. */
export interface Answer {
  about: 'payment' | 'batch' | 'file';
  reference: string;
  /** Accepted is not settled. */
  outcome: 'accepted' | 'paid' | 'failed';
  reason?: string;
  /** Of the payment or, for a batch, of all that was booked at once. */
  amount?: number;
  bookedOn?: string;
  /** Refused because the bank had seen its `id` before, or a payment of its `likeness`. */
  duplicate?: 'id' | 'likeness';
}

export interface BankReport {
  /** The accounts that a statement is for. */
  accounts: string[];
  /** A status report gives the most exact first. */
  answers: Answer[];
  /** What the bank says besides, which settles nothing. */
  remarks: { reference: string; why: string }[];
}

export class UnreadableReport extends Error {}

export function statedAmount(figure: string) {
  if (/^\+?(\d{1,18}(\.\d*)?|\.\d+)$/.test(figure)) return Number(figure);
  throw new UnreadableReport('An amount in this report is not a number. Download it from the bank again.');
}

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
  R17: "The payee's bank could not process it",
  R20: 'The account takes no transfers',
  R23: 'The payee refused the payment',
  R24: TAKEN_FOR_DUPLICATE,
  R28: 'The routing number is not valid',
  AC01: 'The account number is not valid',
  AC02: 'Your own account number is not valid',
  AC03: 'The account number is not valid',
  AC04: 'The account is closed',
  AC05: 'Your own account is closed',
  AC06: 'The account is blocked',
  AG01: 'The account takes no transfers',
  AG02: 'The bank does not allow this kind of transfer',
  AM02: 'The amount is more than the bank allows',
  AM03: 'The account does not take this currency',
  AM04: 'There was not enough money in the account',
  AM05: TAKEN_FOR_DUPLICATE,
  BE01: "The payee's name does not match the account",
  BE04: "The payee's address is missing",
  CNOR: "The payee's bank takes no such transfers",
  DT01: 'The bank did not accept the date',
  DU01: 'The bank already had this file',
  FF01: 'The bank could not read the file',
  FOCR: 'Your bank asked for it back',
  MD07: 'The account holder has died',
  MS02: 'The payee refused the payment',
  RC01: 'The bank code is not valid',
  RR03: "The payee's name or address is missing",
  RR04: 'The bank stopped it for a legal reason',
  TM01: "It arrived after the bank's cut-off time",
};

export const explainReason = (code = '', bankWords = '') =>
  `${Object.hasOwn(REASONS, code) ? REASONS[code] : bankWords.slice(0, 500) || 'The bank refused the payment'}${code ? ` (${code.slice(0, 35)})` : ''}`;
