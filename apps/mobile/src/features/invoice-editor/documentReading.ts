import type { DocumentReading, InvoiceReading } from '@payables/domain';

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
export type SingleField = Exclude<PrintedField, 'lines'>;

export type ReadingState =
  | { step: 'none' }
  | { step: 'reading' }
  | { step: 'failed'; message: string }
  | ({ step: 'read'; first: PrintedField[] } & DocumentReading);

/** The fields that the reader was unsure of and that still hold what it read. */
export const unsureFields = (reading: InvoiceReading, form: Record<PrintedField, unknown>): PrintedField[] =>
  (Object.keys(PRINTED_FIELDS) as PrintedField[]).filter(
    (name) => reading.evidence[name]?.sure === false && (name === 'lines' || (form[name] ?? 0) === reading[name]),
  );

/** What a submission needs and the form still lacks. */
export const missingFields = (form: InvoiceForm): PrintedField[] =>
  (['vendorId', 'number', 'issueDate', 'dueDate', 'lines'] as const).filter((name) => !form[name]?.length);

/** Which fields come first is settled once, so that none moves away while it is being put right. */
export function readState(document: DocumentReading, form: InvoiceForm): ReadingState {
  // A due date follows from the vendor's terms, and lines that are missing from the PO that is chosen above them.
  const lacking = missingFields(form).filter((name) => name !== 'dueDate' && name !== 'lines');
  const doubtful: PrintedField[] = [...unsureFields(document.reading, form), ...lacking];
  const first = (Object.keys(PRINTED_FIELDS) as PrintedField[]).filter((name) => doubtful.includes(name));
  return { step: 'read', first, ...document };
}
