import type { InvoiceReading } from '@payables/domain';

import type { Spot } from '@/features/capture';

import type { InvoiceForm } from './invoiceForm';

export interface DocumentReading {
  reading: InvoiceReading;
  spots: Record<string, Spot | undefined>;
}

const AT_THE_FOOT = ['tax', 'total'];

/** Joins photographed pages: the heading comes from the first page that has it, totals from the last, lines from all. */
export function joinPages(pages: { fileKey: string; reading: InvoiceReading }[]): DocumentReading {
  const values: Record<string, unknown> = {};
  const evidence: InvoiceReading['evidence'] = {};
  const spots: DocumentReading['spots'] = {};
  for (const { fileKey, reading } of pages) {
    for (const [name, value] of Object.entries(reading)) {
      if (name in values && !AT_THE_FOOT.includes(name)) continue;
      values[name] = value;
      const found = reading.evidence[name];
      if (!found) continue;
      evidence[name] = found;
      spots[name] = found.box && { fileKey, page: found.page ?? 1, box: found.box };
    }
  }
  const lines = pages.flatMap(({ reading }) =>
    (reading.lines ?? []).map((line) => (reading.poId === values.poId ? line : { ...line, poLineId: undefined })),
  );
  return { reading: { ...values, lines, evidence }, spots };
}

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
