import type { Day, EntryType, MinorUnits, PricedLine } from '@payables/domain';
import type { Json } from '../json.ts';

/** A figure that holds at the end of each day from `day` up to, but not including, `standsUntil`. */
interface Standing {
  day: Day;
  standsUntil: Day;
}

/** One change to what is owed on one invoice or credit note. It copies the document's details, which can be edited later. */
export interface LedgerRow extends Standing {
  id: string;
  invoiceId: string;
  vendorId: string;
  number: string;
  issueDate: Day;
  dueDate: Day;
  currency: string;
  type: EntryType;
  /** The document itself, the payment or the credit. */
  causeId: string;
  amount: MinorUnits;
  baseAmount: MinorUnits;
  /** The document's, after this entry. */
  balance: MinorUnits;
  baseBalance: MinorUnits;
}

/** What one PO had received and not been invoiced for. */
export interface AccrualRow extends Standing {
  id: string;
  poId: string;
  vendorId: string;
  number: string;
  currency: string;
  lines: Json<(PricedLine & { desc: string })[]>;
  amount: MinorUnits;
  baseAmount: MinorUnits;
}

/** A record that is older than the ledger, until a sweep has brought it in. */
export interface UnpostedRow {
  id: string;
  kind: 'invoice' | 'purchase_order';
}
