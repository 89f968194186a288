import { minorDigits } from '@payables/domain';
import type { Label } from '../files/typeset.ts';
import type { StatedInvoice } from './stated-invoice.ts';
import { toReading } from './to-reading.ts';

const [LEFT, RIGHT, TOP] = [48, 547, 64];
const ROW_HEIGHT = 20;
const ROWS_PER_PAGE = 36;
const DESCRIPTION_LETTERS = 48;

type Row = Omit<Label, 'y'>[];

const clip = (text: string, letters: number) => (text.length > letters ? `${text.slice(0, letters - 1)}…` : text);

const detail = (name: string, value?: string): Row[] =>
  value
    ? [
        [
          { text: name, x: LEFT },
          { text: clip(value, 64), x: LEFT + 110, bold: true },
        ],
      ]
    : [];

const tableRow = (cells: string[], bold = false): Row =>
  cells.map((text, column) => ({ text, bold, x: [LEFT, 370, 455, RIGHT][column] ?? RIGHT, alignRight: column > 0 }));

/** An e-invoice as A4 pages that a person can check. */
export function layOut(stated: StatedInvoice): Label[][] {
  const reading = toReading(stated);
  const { currency = '', lines = [], tax = 0, total = 0 } = reading;
  const digits = minorDigits(currency);
  const money = (amount: number, most = digits) =>
    amount.toLocaleString('en-US', { minimumFractionDigits: digits, maximumFractionDigits: most });
  const due = Math.abs(stated.amountDue ?? total);
  const rows: Row[] = [
    [
      { text: reading.kind === 'credit_note' ? 'Credit note' : 'Invoice', x: LEFT, size: 22, bold: true },
      { text: 'Drawn from e-invoice data', x: RIGHT, alignRight: true },
    ],
    [],
    ...detail('From', stated.seller),
    ...detail('To', stated.buyer),
    ...detail('Number', reading.number),
    ...detail('Issue date', reading.issueDate),
    ...detail('Due date', reading.dueDate),
    ...detail('Purchase order', reading.poNumber),
    ...detail('Account', stated.iban),
    [],
    tableRow(['Description', 'Qty', 'Unit price', 'Amount'], true),
    ...lines.map(({ desc, qty, unitPrice }) =>
      tableRow([clip(desc, DESCRIPTION_LETTERS), String(qty), money(unitPrice, 6), money(qty * unitPrice)]),
    ),
    [],
    tableRow(['', '', 'Tax', money(tax)]),
    tableRow(['', '', `Total ${currency}`, money(total)], true),
    ...(due === total ? [] : [tableRow(['', '', 'Left to pay', money(due)], true)]),
  ];
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAGE) }, (_, page) =>
    rows
      .slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE)
      .flatMap((row, index) => row.map((label) => ({ ...label, y: TOP + index * ROW_HEIGHT }))),
  );
}
