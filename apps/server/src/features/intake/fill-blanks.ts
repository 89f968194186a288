import { fitsCurrency, type InvoiceBody, invoiceBody, type InvoiceReading } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { InvoiceRow } from '#platform/database/tables/index';

type Field = keyof InvoiceBody;

/** The edit that a reading makes of a draft: only its blanks, and only with values that a person could have entered. */
export function fillBlanks(row: InvoiceRow, given: Field[], reading: InvoiceReading, usualCurrency: string) {
  const hasLines = fromJson(row.lines).length > 0;
  const hasFigures = hasLines || row.total > 0 || row.tax > 0;
  const currencyIsOpen = !given.includes('currency') && !hasFigures && row.currency === usualCurrency;
  const currency = (currencyIsOpen && reading.currency) || row.currency;
  // Figures printed in another currency than the one chosen would be wrong by its rate.
  const figuresFit = !reading.evidence.currency?.sure || reading.currency === currency;
  const sameVendor = !row.vendorId || row.vendorId === reading.vendorId;
  const isOpen = {
    kind: row.kind === 'invoice' && !hasFigures,
    vendorId: !row.vendorId,
    number: !row.number,
    issueDate: !row.issueDate,
    dueDate: !row.dueDate,
    currency: currencyIsOpen,
    poId: !row.poId && sameVendor,
    lines: !hasLines && figuresFit,
    // Beside a total that was typed, no tax is a statement.
    tax: !hasFigures && figuresFit && fitsCurrency(reading.tax ?? 0, currency),
    total: row.total === 0 && figuresFit && fitsCurrency(reading.total ?? 0, currency),
    iban: !row.printedAccount,
  } satisfies Partial<Record<Field, boolean>>;

  const edit: InvoiceBody = {};
  for (const name of Object.keys(isOpen) as (keyof typeof isOpen)[]) {
    if (!isOpen[name] || given.includes(name)) continue;
    const { data } = invoiceBody.shape[name].safeParse(reading[name]);
    if (data !== undefined) Object.assign(edit, { [name]: data });
  }
  if (edit.lines && (edit.poId ?? row.poId) !== reading.poId)
    edit.lines = edit.lines.map((line) => ({ ...line, poLineId: null }));
  return edit;
}
