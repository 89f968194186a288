// Invoice lines and payments as rows for a spreadsheet or an accounting system.
import {
  convertMoney,
  type ExportFilter,
  gatherBy,
  linesTotal,
  type MinorUnits,
  type PageQuery,
  subtractMoney,
  sumMoney,
  toAmount,
} from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { Scope } from '#platform/scope';
import { eachOf, type Rows, typed } from './csv.ts';
import { periodOf } from './figures.ts';

/** Live invoices and credit notes issued in the period. Each one's rows add up to its total, negated for a credit note. */
export async function* invoiceLinesSheet(scope: Scope, filter: ExportFilter): Rows {
  const { from, to } = periodOf(scope, filter);
  const { baseCurrency } = scope.company;
  const invoices = scope.db
    .selectFrom('invoices')
    .innerJoin('vendors', 'vendors.id', 'invoices.vendorId')
    .leftJoin('purchaseOrders', 'purchaseOrders.id', 'invoices.poId')
    .selectAll('invoices')
    .select(['vendors.name as vendorName', 'purchaseOrders.number as poNumber'])
    .where('issueDate', '>=', from)
    .where('issueDate', '<=', to)
    .where('liveNumber', 'is not', null)
    .$if(Boolean(filter.vendorId), (rows) => rows.where('invoices.vendorId', '=', filter.vendorId ?? ''));

  const about = ['Vendor', 'Kind', 'Number', 'Status', 'Issue date', 'Due date', 'PO', 'Currency', 'Rate'];
  yield [...about, 'Description', 'Account code', 'Quantity', 'Unit price', 'Amount', `Amount (${baseCurrency})`];
  for await (const invoice of eachOf((page) => readPage(invoices, page, ['issueDate', 'invoices.id'], 'asc'))) {
    const { kind, status, issueDate, dueDate, poNumber, currency, tax, total } = invoice;
    const [rate, sign] = [invoice.fxRate ?? 1, kind === 'invoice' ? 1 : -1];
    const head = [typed(invoice.vendorName), kind, typed(invoice.number), status, issueDate, dueDate, poNumber];
    const parts = fromJson(invoice.lines).map((line) => ({
      cells: [typed(line.desc), typed(line.accountCode), line.qty, line.unitPrice],
      amount: linesTotal([line], currency),
    }));
    const rounding = subtractMoney(total, sumMoney([tax, ...parts.map(({ amount }) => amount)]));
    const extra = (name: string, amount: MinorUnits) =>
      amount === 0 ? [] : [{ cells: [name, null, null, null], amount }];
    let [sum, baseSum] = [sumMoney([]), sumMoney([])];
    for (const { cells, amount } of [...parts, ...extra('Tax', tax), ...extra('Rounding', rounding)]) {
      // The running sum is converted, so that the rows add up to the total in base currency too.
      const before = baseSum;
      sum = sumMoney([sum, amount]);
      baseSum = convertMoney(sum, currency, rate, baseCurrency);
      const amounts = [toAmount(amount, currency), toAmount(subtractMoney(baseSum, before), baseCurrency)];
      yield [...head, currency, rate, ...cells, ...amounts.map((figure) => sign * figure + 0)];
    }
  }
}

/** Payments of every status whose pay date is in the period. */
export async function* paymentsSheet(scope: Scope, filter: ExportFilter): Rows {
  const { from, to } = periodOf(scope, filter);
  const { baseCurrency } = scope.company;
  const payments = scope.db
    .selectFrom('payments')
    .innerJoin('sourceAccounts', 'sourceAccounts.id', 'payments.sourceAccountId')
    .selectAll('payments')
    .select('sourceAccounts.name as accountName')
    .where('payDate', '>=', from)
    .where('payDate', '<=', to)
    .$if(Boolean(filter.vendorId), (rows) => rows.where('payeeId', '=', filter.vendorId ?? ''));
  async function withAllocations(query: PageQuery) {
    const page = await readPage(payments, query, ['payDate', 'payments.id'], 'asc');
    const ids = ['', ...page.items.map(({ id }) => id)];
    const all = await scope.db.selectFrom('allocations').selectAll().where('paymentId', 'in', ids).execute();
    const byPayment = gatherBy(all, ({ paymentId }) => paymentId);
    return { ...page, items: page.items.map((row) => ({ ...row, allocations: byPayment.get(row.id) ?? [] })) };
  }

  const about = ['Pay date', 'Paid on', 'Payee', 'Status', 'Method', 'From account', 'Reference', 'Pays'];
  yield [...about, 'Currency', 'Amount', 'Discount', `Amount (${baseCurrency})`];
  for await (const payment of eachOf(withAllocations)) {
    const { payDate, paidOn, status, method, currency, allocations } = payment;
    const names = [payment.accountName, payment.chequeNumber ?? payment.providerRef];
    const pays = allocations.map(({ label }) => label).join(', ');
    yield [
      ...[payDate, paidOn, typed(payment.payeeName), status, method, ...names.map(typed), typed(pays), currency],
      toAmount(payment.amount, currency),
      toAmount(sumMoney(allocations.map(({ discount }) => discount)), currency),
      toAmount(payment.baseAmount, baseCurrency),
    ];
  }
}
