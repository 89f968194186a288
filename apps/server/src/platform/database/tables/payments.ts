import type { MinorUnits, PaymentEvent, PaymentStatus, Rail, StandInOutcome } from '@payables/domain';
import type { Flag, Json } from '../json.ts';
import type { StoredBank } from './ordering.ts';

/** Keyed by the user's id. */
export interface PinRow {
  id: string;
  hash: string | null;
  misses: number;
  lockedUntil: string | null;
}

/** Keyed by the user's id. */
export interface StaffBankRow {
  id: string;
  bank: Json<StoredBank> | null;
  pendingBank: Json<StoredBank> | null;
}

export interface SourceAccountRow {
  id: string;
  name: string;
  currency: string;
  rail: Rail;
  bank: Json<StoredBank> | null;
  originatorId: string | null;
  balance: MinorUnits;
  balanceAt: string;
  /** Chosen as its currency's main account. Where none is, the first one stands in. */
  isMain: Flag;
}

export interface PaymentRow {
  id: string;
  payeeType: 'vendor' | 'employee';
  payeeId: string;
  payeeName: string;
  /** The payee's account as the payer confirmed it. Null for a manual payment. */
  bank: Json<StoredBank> | null;
  amount: MinorUnits;
  baseAmount: MinorUnits;
  currency: string;
  method: 'transfer' | 'manual';
  payDate: string;
  paidOn: string | null;
  chequeNumber: string | null;
  sourceAccountId: string;
  rail: Rail;
  status: PaymentStatus;
  /** Set once the transfer is in a bank file or with the provider. */
  providerRef: string | null;
  bankFileId: string | null;
  sentAt: string | null;
  /** The bank or provider has said something about it. */
  answered: Flag;
  /** Reported paid after it had failed, and not yet settled by a payer. */
  disputed: Flag;
  failureReason: string | null;
  failedAt: string | null;
  /** The day on which the payers were last reminded of it. */
  chasedOn: string | null;
  events: Json<PaymentEvent[]>;
  createdBy: string;
  createdAt: string;
}

export interface AllocationRow {
  id: string;
  paymentId: string;
  sourceId: string;
  sourceType: 'invoice' | 'expense';
  label: string;
  amount: MinorUnits;
  discount: MinorUnits;
  /** The last day on which the money may leave and still earn the discount. */
  discountUntil: string | null;
}

export interface BankFileRow {
  id: string;
  sourceAccountId: string;
  messageId: string;
  fileName: string;
  paymentIds: Json<string[]>;
  total: MinorUnits;
  currency: string;
  sealedContent: string;
  createdAt: string;
}

/** The demo's provider: one row for each company that has set it. */
export interface StandInRow {
  id: string;
  outcome: StandInOutcome;
}
