import type { InvoiceReading } from '@payables/domain';

import type { InvoiceForm } from './invoiceForm';

/** The fields of the form that are read from the page, as a sentence names them. */
export const PRINTED_FIELDS = {
  vendorId: 'vendor',
  number: 'number',
  issueDate: 'issue date',
  dueDate: 'due date',
  currency: 'currency',
  poId: 'purchase order',
  lines: 'lines',
  tax: 'tax',
  total: 'total',
} as const;
export type PrintedField = keyof typeof PRINTED_FIELDS;

/** The fields that the reader was unsure of and that still hold what it read. */
export const unsureFields = (reading: InvoiceReading, form: Record<PrintedField, unknown>): PrintedField[] =>
  (Object.keys(PRINTED_FIELDS) as PrintedField[]).filter(
    (name) => reading.evidence[name]?.sure === false && (name === 'lines' || form[name] === reading[name]),
  );

/** What a submission needs and the form still lacks. */
export const missingFields = (form: InvoiceForm): PrintedField[] =>
  (['vendorId', 'number', 'issueDate', 'dueDate', 'lines'] as const).filter((name) => !form[name]?.length);
