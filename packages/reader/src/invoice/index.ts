import type { WordPage } from '../page.ts';
import { detectCurrency } from '../values/index.ts';
import { findTableHead, type TableHead } from './columns.ts';
import { readDates } from './dates.ts';
import { evidenceOf } from './evidence.ts';
import { findFigures, isMoney, type Figure } from './figures.ts';
import { findItems, type Item } from './items.ts';
import { enclose, layOut, type Sheet } from './layout.ts';
import { findMentions } from './mentions.ts';
import { readIban, readNumber, readPoNumber } from './references.ts';
import { settleTotals, type Totals } from './totals.ts';
import type { FieldEvidence, Finding, InvoiceContext, InvoiceFields, InvoiceReading } from './types.ts';
import { readVendor } from './vendor.ts';
import { CREDIT_TITLE } from './vocabulary.ts';

export type { Mention } from './mentions.ts';
export type { FieldEvidence, InvoiceContext, InvoiceLine, InvoiceReading } from './types.ts';

type Findings = { [Field in keyof InvoiceFields]?: Finding<InvoiceFields[Field]> };

/** Many credit notes print every figure with a minus, but are recorded with positive ones. */
function isPrintedNegative(figures: Figure[]): boolean {
  const totals = figures.filter(
    (figure) => isMoney(figure) && figure.value !== 0 && ['gross', 'total', 'due', 'net'].includes(figure.role ?? ''),
  );
  return totals.length > 0 && totals.filter(({ value }) => value < 0).length * 2 > totals.length;
}

const provenRows = (items: Item[]) => new Set(items.filter(({ proven }) => proven).map(({ row }) => row.index));

function readTotals(sheet: Sheet, figures: Figure[][], head?: TableHead): Totals {
  const items = findItems(sheet, figures, head);
  const itemRows = provenRows(items);
  return settleTotals(figures.filter((_, row) => !itemRows.has(row)).flat(), items);
}

function linesEvidence(sheet: Sheet, { items, balanced }: Totals): FieldEvidence {
  const page = items[0]?.row.page;
  const boxes = items.filter(({ row }) => row.page === page).map(({ row }) => row.box);
  return evidenceOf(sheet, { sure: balanced, place: page === undefined ? undefined : { page, box: enclose(boxes) } });
}

/** Reads an invoice or credit note from the words on its pages. A field that was not found is left out. */
export function readInvoice(pages: WordPage[], context: InvoiceContext): InvoiceReading {
  const sheet = layOut(pages);
  const printed = findFigures(sheet);
  const negative = isPrintedNegative(printed.flat());
  const head = findTableHead(sheet, printed);
  const totals = readTotals(
    sheet,
    negative ? printed.map((row) => row.map((figure) => ({ ...figure, value: Math.abs(figure.value) }))) : printed,
    head,
  );
  const currency = detectCurrency(sheet.text, context.country, sheet.scanned);
  const itemRows = provenRows(totals.items);
  const number = readNumber(sheet);
  const findings: Findings = {
    vendorName: readVendor(
      sheet,
      context,
      new Set([...totals.items.map(({ row }) => row.index), head?.row.index ?? -1]),
    ),
    number,
    ...readDates(sheet, context),
    currency: currency && { value: currency.code, sure: currency.sure, place: totals.total?.place },
    tax: totals.tax,
    total: totals.total,
    amountDue: totals.amountDue,
    poNumber: readPoNumber(sheet, number?.value),
    iban: readIban(sheet),
  };

  const found = Object.entries(findings).filter(([, finding]) => finding);
  const isCredit =
    negative || sheet.cells.some((cell) => cell.page === 0 && cell.words.length <= 6 && CREDIT_TITLE.test(cell.folded));
  return {
    kind: isCredit ? 'credit_note' : 'invoice',
    ...Object.fromEntries(found.map(([field, { value }]) => [field, value])),
    lines: [
      ...totals.items.map(({ desc, qty, unitPrice, guessed }) => ({ desc, qty, unitPrice, guessed })),
      ...totals.adjustments,
    ],
    mentions: findMentions(sheet, printed, itemRows),
    evidence: {
      ...Object.fromEntries(found.map(([field, finding]) => [field, evidenceOf(sheet, finding)])),
      lines: linesEvidence(sheet, totals),
    },
  };
}
