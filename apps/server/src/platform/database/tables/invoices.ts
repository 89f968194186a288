import type {
  BilledLine,
  InvoiceKind,
  InvoiceStatus,
  ItemKind,
  MatchResult,
  MatchStatus,
  MinorUnits,
  Override,
  TrailEntry,
  Warning,
} from '@payables/domain';
import type { Flag, Json } from '../json.ts';
import type { ItemRow } from './ordering.ts';

export interface InvoiceRow extends ItemRow<InvoiceStatus> {
  kind: InvoiceKind;
  vendorId: string | null;
  number: string | null;
  searchNumber: string;
  /** The number as duplicates are compared. Set only while the invoice is live, and unique then. */
  liveNumber: string | null;
  /** Sorts live invoices by when they were submitted. Stays set once the invoice has been submitted. */
  submission: string | null;
  issueDate: string | null;
  dueDate: string | null;
  lines: Json<BilledLine[]>;
  tax: MinorUnits;
  poId: string | null;
  imageId: string | null;
  imageHash: string | null;
  extraImageIds: Json<string[]>;
  /** `secrets.sign` of the account printed on the invoice. */
  printedAccount: string | null;
  match: Json<MatchResult>;
  matchStatus: MatchStatus;
  /** Money at stake in base currency, negated so that the largest and oldest sort first together. */
  stakeOrder: number;
  override: Json<Override>;
  balance: MinorUnits;
  baseBalance: MinorUnits;
  /** The part of the balance that is in payments not yet made. */
  reserved: MinorUnits;
  /** One of its payments was reported paid after it had failed. */
  disputed: Flag;
  /** A live invoice, not a credit note, with a balance. */
  owed: Flag;
}

export interface CreditRow {
  id: string;
  invoiceId: string;
  creditNoteId: string;
  amount: MinorUnits;
  at: string;
  /** Set once it is taken back. It counts from `at` until then. */
  undoneAt: string | null;
  undoneReason: string | null;
}

export interface ApprovalRow {
  id: string;
  kind: ItemKind;
  authors: Json<string[]>;
  trail: Json<TrailEntry[]>;
  approvedBy: Json<string[]>;
  assignedTo: Json<string[]>;
  baseAmount: MinorUnits;
  title: string;
  /** As they stood at submit. */
  warnings: Json<Warning[]>;
  /** Set once an item in a foreign currency is approved, to compare later rates with. */
  approvedRate: number | null;
  approvedCurrency: string | null;
  approvedAt: string | null;
  /** Null unless the item waits for a decision. */
  submittedAt: string | null;
  heldSince: string | null;
  escalations: number;
  /** When the next reminder or escalation falls due. */
  chaseAt: string | null;
}

/** `assignedTo` by person, for "Waiting on me". */
export interface AssignmentRow {
  userId: string;
  itemId: string;
  since: string;
  baseAmount: MinorUnits;
}
