import type { Box } from '../page.ts';
import type { Place } from './layout.ts';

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
}

export interface InvoiceFields {
  vendorName: string;
  number: string;
  issueDate: string;
  dueDate: string;
  currency: string;
  tax: number;
  total: number;
  poNumber: string;
  iban: string;
}

export interface FieldEvidence {
  sure: boolean;
  /** Counted from 1. */
  page?: number;
  /** In fractions of the page. */
  box?: Box;
}

export interface InvoiceReading extends Partial<InvoiceFields> {
  kind: 'invoice' | 'credit_note';
  lines: InvoiceLine[];
  evidence: Partial<Record<keyof InvoiceFields | 'lines', FieldEvidence>>;
}

/** A value that was read. One that was worked out has no place. */
export interface Finding<T> {
  value: T;
  sure: boolean;
  place?: Place;
}
