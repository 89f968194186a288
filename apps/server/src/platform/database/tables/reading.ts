import type { Mention } from '@payables/reader';
import type { Json } from '../json.ts';

export type LearntField = 'number' | 'issueDate' | 'dueDate' | 'tax' | 'total' | 'poNumber';

/** Where a value stands in a vendor's layout. */
export type Anchor = Pick<Mention, 'type' | 'label' | 'heading' | 'box'>;

/** What a document gave before any lesson was applied. Printed values are fingerprints: one may be an account number. */
export interface KeptReading {
  values: Partial<Record<LearntField, string>>;
  mentions: Mention[];
  /** What the seller's name or account was read as, and the vendor that the name alone led to. */
  alias?: string;
  vendorId?: string;
  currency?: string;
  lines: { desc: string; qty: number; unitPrice: number }[];
}

export interface ReadingRow {
  /** `sha256` of the file. */
  id: string;
  reading: Json<KeptReading>;
  readAt: string;
}

/** What corrections have taught about one vendor's invoices. */
export interface Lessons {
  anchors: Partial<Record<LearntField, Anchor>>;
  dateOrder?: 'dayFirst' | 'monthFirst';
  currency?: { read: string; meant: string };
  /** A description as the vendor prints it, and that of the PO line that it bills. The newest come last. */
  wordings: [printed: string, ordered: string][];
}

export interface VendorLessonsRow {
  /** The vendor's. */
  id: string;
  lessons: Json<Lessons>;
}

export interface VendorAliasRow {
  /** `KeptReading.alias`. */
  id: string;
  vendorId: string;
}
