import { dice } from '../../__tests__/forms/dice.ts';
import type { WordPage } from '../../page.ts';
import { addDays, roundCents } from '../../values/index.ts';
import type { InvoiceFields, InvoiceLine } from '../types.ts';
import { Printer, type Run } from './printer.ts';
import { WORDINGS } from './wordings.ts';

export const BUYER = 'Northfield Works Ltd';
const GOODS = [
  'Steel bracket 40 mm',
  'Copy paper A4',
  'Cable ties, pack of 100',
  'Toner TN-2420',
  'Service visit',
  'Delivery pallet',
  'Tax guide 2026',
  'Hex bolt M8',
];

export interface Generated {
  pages: WordPage[];
  kind: 'invoice' | 'credit_note';
  fields: Omit<InvoiceFields, 'iban'>;
  lines: Omit<InvoiceLine, 'desc'>[];
}

/** The same seed always gives the same invoice, in one of many languages, layouts and number styles. */
export function generateInvoice(seed: number): Generated {
  const { between, chance, pick } = dice(seed);
  const wording = pick(WORDINGS);
  const { locale, currency } = wording;
  const [isCredit, isPhoto] = [chance(0.15), chance(0.4)];
  const sign = isCredit && chance(0.5) ? -1 : 1;
  const plain = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, useGrouping: chance(0.7) });
  const signed = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: pick(['symbol', 'code'] as const),
  });
  const cellFormat = pick([plain, signed]);
  const dateFormat = new Intl.DateTimeFormat(chance(0.15) ? 'sv-SE' : locale, {
    timeZone: 'UTC',
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
  const spelledFormat = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    dateStyle: pick(['medium', 'long'] as const),
  });
  const dates = pick([dateFormat, spelledFormat]);

  const items = Array.from({ length: chance(0.1) ? between(40, 70) : between(1, 6) }, () => ({
    qty: pick([1, 1, 2, 3, 12, 2.5]),
    unitPrice: between(50, 45_000) / 50,
  }));
  const subtotal = roundCents(items.reduce((sum, { qty, unitPrice }) => sum + qty * unitPrice, 0));
  const charges = [
    ...(!isCredit && chance(0.25) ? [{ label: wording.discount, unitPrice: -roundCents(subtotal / 20) }] : []),
    ...(chance(0.25) ? [{ label: wording.freight, unitPrice: between(500, 4000) / 100 }] : []),
  ];
  const net = charges.reduce((sum, { unitPrice }) => sum + unitPrice, subtotal);
  const rate = pick([0, 7, 19, 21]);
  const tax = roundCents((net * rate) / 100);
  const issueDate = addDays('2025-01-01', between(0, 700));
  const fields = {
    vendorName: pick(wording.vendors),
    number: `${pick(['', 'R-', '2026/', 'F'])}${between(1000, 99_999)}`,
    issueDate,
    dueDate: addDays(issueDate, pick([14, 30, 60])),
    currency,
    tax,
    total: roundCents(net + tax),
    poNumber: `${pick(['PO-', '45'])}${between(1000, 9999)}`,
  };

  const printer = new Printer(isPhoto ? 'ocr' : 'text', isPhoto ? between(-8, 8) / 1000 : 0);
  const [sellerAt, titleAt] = pick([
    [40, -560],
    [380, 40],
  ] as const);
  printer.line(
    [sellerAt, fields.vendorName, pick([10, 14])],
    [titleAt, isCredit ? wording.creditTitle : wording.title, 14],
  );
  printer.line([sellerAt, wording.address[0]]).line([sellerAt, wording.address[1]]).gap();
  if (chance(0.7)) printer.line([40, pick(wording.billTo)]);
  printer.line([40, BUYER]).line([40, '3 Quarry Lane']).gap();

  const facts = [
    [pick(wording.number), fields.number],
    [pick(wording.issued), dates.format(new Date(fields.issueDate))],
    [pick(wording.due), dates.format(new Date(fields.dueDate))],
    [pick(wording.order), fields.poNumber],
  ] as const;
  const factLayout = pick(['inline', 'beside', 'below']);
  if (factLayout === 'below')
    for (const part of [0, 1] as const) printer.line(...facts.map((fact, at): Run => [40 + 135 * at, fact[part]]));
  if (factLayout === 'beside') for (const [label, value] of facts) printer.line([300, label], [-560, value]);
  if (factLayout === 'inline') for (const [label, value] of facts) printer.line([40, `${label}: ${value}`]);

  const edges = pick([
    [40, -330, -440, -560],
    [110, -85, -440, -560],
    [40, -440, -350, -560],
  ]);
  const tableRow = (texts: string[]) => printer.line(...texts.map((text, at): Run => [edges[at] ?? 0, text]));
  printer.gap();
  tableRow(wording.columns);
  for (const { qty, unitPrice } of items) {
    const isMissed = isPhoto && qty === 1 && chance(0.5);
    tableRow([
      pick(GOODS),
      isMissed ? '' : qty.toLocaleString(locale),
      cellFormat.format(unitPrice),
      cellFormat.format(sign * qty * unitPrice),
    ]);
  }

  const sumRow = (label: string, amount: number, format = cellFormat) =>
    printer.line([-440, label], [-560, format.format(sign * amount || 0)]);
  printer.gap();
  sumRow(pick(wording.subtotal), subtotal);
  for (const { label, unitPrice } of charges) sumRow(label, chance(0.5) ? unitPrice : Math.abs(unitPrice));
  sumRow(`${wording.tax} ${rate}%`, tax);
  sumRow(pick(wording.total), fields.total, signed);

  const lines = [...items, ...charges.map(({ unitPrice }) => ({ qty: 1, unitPrice }))];
  return { pages: printer.pages, kind: isCredit ? 'credit_note' : 'invoice', fields, lines };
}
