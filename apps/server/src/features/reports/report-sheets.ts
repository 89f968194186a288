// The month-end reports as rows for a spreadsheet.
import {
  AGE_LABELS,
  AGES,
  describeEntry,
  type ExportFilter,
  type Figure,
  MOVEMENTS,
  sumQty,
  linesTotal,
  toAmount,
} from '@payables/domain';
import type { Scope } from '#platform/scope';
import { pageOfOpenItems, readAging } from './aging.ts';
import { eachOf, type Rows, typed } from './csv.ts';
import { pageOfEntries, readRollForward, readSpend } from './movements.ts';
import { pageOfUnbilled } from './unbilled.ts';

const inBase = ({ company }: Scope, heading: string) => `${heading} (${company.baseCurrency})`;
const FOREIGN = 'Of which in other currencies';
const foreignParts = ({ foreign }: Figure) => foreign.map(({ currency, amount }) => `${currency} ${amount}`).join(' ');

export async function* agingSheet(scope: Scope, { asOf }: ExportFilter): Rows {
  const aging = await readAging(scope, asOf);
  yield ['As of', 'Vendor', ...AGES.map((age) => inBase(scope, AGE_LABELS[age])), inBase(scope, 'Total'), FOREIGN];
  for (const { vendorName, ages, total } of aging.vendors)
    yield [aging.asOf, typed(vendorName), ...AGES.map((age) => ages[age]), total.amount, foreignParts(total)];
}

export async function* openItemsSheet(scope: Scope, filter: ExportFilter): Rows {
  yield ['Vendor', 'Number', 'Issue date', 'Due date', 'Age', 'Currency', 'Balance', inBase(scope, 'Balance')];
  for await (const item of eachOf((page) => pageOfOpenItems(scope, { ...filter, ...page }))) {
    const { vendorName, number, issueDate, dueDate, age, currency, amount, baseAmount } = item;
    yield [typed(vendorName), typed(number), issueDate, dueDate, AGE_LABELS[age], currency, amount, baseAmount];
  }
}

export async function* unbilledSheet(scope: Scope, filter: ExportFilter): Rows {
  yield ['Vendor', 'PO', 'Description', 'Quantity', 'Unit price', 'Currency', 'Amount', inBase(scope, 'PO amount')];
  for await (const order of eachOf((page) => pageOfUnbilled(scope, { ...filter, ...page }))) {
    const { vendorName, number, currency, baseAmount } = order;
    for (const [index, line] of order.lines.entries()) {
      const amount = toAmount(linesTotal([line], currency), currency);
      // Once for each PO, so that the column adds up to the report's total.
      const once = index === 0 ? baseAmount : null;
      yield [typed(vendorName), number, typed(line.desc), line.qty, line.unitPrice, currency, amount, once];
    }
  }
}

export async function* rollForwardSheet(scope: Scope, filter: ExportFilter): Rows {
  const report = await readRollForward(scope, filter);
  yield ['From', 'To', 'Line', inBase(scope, 'Amount'), FOREIGN];
  for (const line of ['opening', ...MOVEMENTS, 'closing'] as const)
    yield [report.from, report.to, line, report[line].amount, foreignParts(report[line])];
}

/** Unless it is of one kind of entry, this is a statement: it opens with a balance and carries it down. */
export async function* entriesSheet(scope: Scope, filter: ExportFilter): Rows {
  const period = filter.movement ? null : await readRollForward(scope, filter);
  const headings = ['Recorded', 'Vendor', 'Entry', 'Number', 'Issue date', 'Due date', 'Currency', 'Amount'];
  yield [...headings, inBase(scope, 'Amount'), ...(period ? [inBase(scope, 'Balance')] : [])];
  let balance = period?.opening.amount ?? 0;
  if (period) yield [period.from, null, 'Opening balance', ...Array<null>(6).fill(null), balance];
  for await (const entry of eachOf((page) => pageOfEntries(scope, { ...filter, ...page }))) {
    const { day, vendorName, number, issueDate, dueDate, currency, amount, baseAmount } = entry;
    balance = sumQty([balance, baseAmount]);
    const cells = [day, typed(vendorName), describeEntry(entry), typed(number), issueDate, dueDate, currency, amount];
    yield [...cells, baseAmount, ...(period ? [balance] : [])];
  }
}

export async function* spendSheet(scope: Scope, filter: ExportFilter): Rows {
  const { months, vendors } = await readSpend(scope, filter);
  yield ['Vendor', ...months.map(({ month }) => inBase(scope, month)), inBase(scope, 'Total'), FOREIGN];
  for (const { vendorName, total, months: spent } of vendors) {
    const cells = months.map(({ month }) => spent.find((some) => some.month === month)?.total.amount ?? 0);
    yield [typed(vendorName), ...cells, total.amount, foreignParts(total)];
  }
}
