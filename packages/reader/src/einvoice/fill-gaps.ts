import type { InvoiceReading } from '@payables/domain';
import { sameMoney, addUp } from '../invoice/figures.ts';
import { pricedLines, type StatedInvoice } from './stated-invoice.ts';

const OFTEN_ONLY_PRINTED = ['poNumber', 'dueDate'] as const;

export const hasGaps = (stated: StatedInvoice): boolean =>
  pricedLines(stated).length === 0 || OFTEN_ONLY_PRINTED.some((field) => !stated[field]);

/** Adds what a hybrid PDF prints but its XML leaves out. Factur-X's smaller profiles state no lines at all. */
export function fillGaps(stated: StatedInvoice, reading: InvoiceReading, printed: InvoiceReading): InvoiceReading {
  const filled = { ...reading, evidence: { ...reading.evidence } };
  for (const field of OFTEN_ONLY_PRINTED) {
    if (stated[field] || !printed.evidence[field]?.box) continue;
    filled[field] = printed[field];
    filled.evidence[field] = { ...printed.evidence[field], sure: false };
  }
  const { lines = [] } = printed;
  const net = addUp(lines.map(({ qty, unitPrice }) => qty * unitPrice));
  if (
    pricedLines(stated).length === 0 &&
    lines.length > 0 &&
    sameMoney(net + (reading.tax ?? 0), reading.total ?? 0, 0.015)
  ) {
    filled.lines = lines;
    filled.evidence.lines = { ...printed.evidence.lines, sure: true };
  }
  return filled;
}
