import type { Outline } from '../page.ts';
import type { Place } from './layout.ts';
import type { Mention } from './mentions.ts';

export interface InvoiceContext {
  companyName: string;
  country: string;
  today: string;
  vendorNames: string[];
}

export interface InvoiceLine {
  desc: string;
  qty: number;
  unitPrice: number;
  /** The amount was read, but no quantity for certain: none was found, or nothing tells it from the price. */
  guessed?: boolean;
}

export interface InvoiceFields {
  vendorName: string;
  number: string;
  issueDate: string;
  dueDate: string;
  currency: string;
  tax: number;
  total: number;
  amountDue: number;
  poNumber: string;
  iban: string;
}

export interface FieldEvidence {
  sure: boolean;
  /** Counted from 1. */
  page?: number;
  /** In fractions of the page. */
  box?: Outline;
}

export interface InvoiceReading extends Partial<InvoiceFields> {
  kind: 'invoice' | 'credit_note';
  lines: InvoiceLine[];
  mentions: Mention[];
  evidence: Partial<Record<keyof InvoiceFields | 'lines', FieldEvidence>>;
}

/** A value that was read. One that was worked out has no place. */
export interface Finding<T> {
  value: T;
  sure: boolean;
  place?: Place;
}
