// Everything in the forecast but invoices, one entry for each record.
import {
  addDays,
  type CashEntry,
  type Day,
  inflowDays,
  lastForecastDay,
  type MinorUnits,
  subtractMoney,
  unbilledValue,
} from '@payables/domain';
import { STILL_STANDING } from '#features/ledger';
import { MAY_BE_UNBILLED } from '#features/matching';
import { fromJson } from '#platform/database/json';
import type { CompanyScope } from '#platform/scope';
import { type CashAccount, inBase, type Movement } from './cash-view.ts';

export type Entry = Movement & Pick<CashEntry, 'id' | 'refType' | 'refId' | 'name' | 'label'>;

/** There are thousands, and V8 is many times slower with objects that start with a spread. */
const entryFor = (
  refType: Entry['refType'],
  id: string,
  fields: Omit<Entry, 'refType' | 'refId' | 'id' | 'count'>,
): Entry => ({
  id,
  refType,
  refId: id,
  count: 1,
  ...fields,
});

const paymentRows = ({ db }: CompanyScope) =>
  db
    .selectFrom('payments')
    .select(['id', 'payeeName', 'payDate', 'paidOn', 'amount', 'baseAmount', 'currency', 'sourceAccountId'])
    .select(['status', 'providerRef']);

async function payments(scope: CompanyScope, accounts: CashAccount[]): Promise<Entry[]> {
  // A transfer that waits for its bank file has not left, whatever its date.
  const toLeave = await paymentRows(scope)
    .where('status', 'in', ['scheduled', 'processing'])
    .where((payment) => payment('status', '=', 'scheduled').or('providerRef', 'is', null))
    .execute();
  const gone = await Promise.all(
    accounts.map(async ({ id, balanceAt, balanceDate }) => {
      const sent = await paymentRows(scope)
        .where('sourceAccountId', '=', id)
        .where('sentAt', '>=', balanceAt)
        .execute();
      // In the query, the status would tempt SQLite to walk every paid payment.
      return sent.filter(({ status, paidOn, providerRef }) =>
        status === 'paid' ? paidOn !== null && paidOn >= balanceDate : status === 'processing' && providerRef !== null,
      );
    }),
  );
  const names = new Map(accounts.map(({ id, name }) => [id, name]));
  const entryOf = (flow: 'scheduled' | 'sent') => (row: (typeof toLeave)[number]) =>
    entryFor('payment', row.id, {
      flow,
      name: row.payeeName,
      label: `From ${names.get(row.sourceAccountId)}`,
      date: row.paidOn ?? row.payDate,
      currency: row.currency,
      amount: row.amount,
      baseAmount: row.baseAmount,
      accountId: row.sourceAccountId,
    });
  return [...toLeave.map(entryOf('scheduled')), ...gone.flat().map(entryOf('sent'))];
}

async function unbilledOrders(scope: CompanyScope): Promise<Entry[]> {
  const rows = await scope.db
    .selectFrom('purchaseOrders as po')
    .innerJoin('vendors', 'vendors.id', 'po.vendorId')
    .select(['po.id', 'number', 'name', 'terms', 'approvedLines', 'billed', 'po.currency', 'fxRate'])
    // While a revision is drafted or decided, the last approved date and lines stay in force.
    .select(({ fn }) => fn.coalesce('awaitedBy', 'deliveryDate').as('deliveryDate'))
    .where(MAY_BE_UNBILLED)
    .execute();
  const open = rows.map((po) => {
    const { approvedLines, billed, currency } = po;
    return { po, amount: unbilledValue(approvedLines ? fromJson(approvedLines) : [], fromJson(billed), currency) };
  });
  // A closed PO brings nothing more, but what it did bring is still to be paid for.
  const closed = await scope.db
    .selectFrom('accruals')
    .innerJoin('purchaseOrders as po', 'po.id', 'accruals.poId')
    .innerJoin('vendors', 'vendors.id', 'po.vendorId')
    .select(['po.id', 'po.number', 'name', 'terms', 'deliveryDate', 'po.currency', 'fxRate', 'amount'])
    .where('standsUntil', '=', STILL_STANDING)
    .where('status', '=', 'closed')
    .execute();
  return [...open, ...closed.map((po) => ({ po, amount: po.amount }))].map(({ po, amount }) =>
    entryFor('purchase_order', po.id, {
      flow: 'ordered',
      name: po.name,
      label: po.number,
      date: addDays(po.deliveryDate, fromJson(po.terms).netDays),
      currency: po.currency,
      amount,
      baseAmount: inBase(scope, amount, po.currency, po.fxRate),
    }),
  );
}

async function expensesToReimburse(scope: CompanyScope): Promise<Entry[]> {
  const rows = await scope.db
    .selectFrom('expenses')
    .select(['id', 'createdBy', 'category', 'date', 'total', 'currency', 'fxRate'])
    .select(({ selectFrom }) =>
      selectFrom('allocations')
        .innerJoin('payments', 'payments.id', 'allocations.paymentId')
        .select(({ fn }) => fn.sum<MinorUnits>('allocations.amount').as('covered'))
        .whereRef('sourceId', '=', 'expenses.id')
        .where('payments.status', 'not in', ['failed', 'cancelled'])
        .as('covered'),
    )
    .where('status', '=', 'approved')
    .where('paidBy', '=', 'personal')
    .execute();
  const people = await scope.people();
  return rows.map(({ id, createdBy, category, date, total, covered, currency, fxRate }) => {
    const amount = covered ? subtractMoney(total, covered) : total;
    return entryFor('expense', id, {
      flow: 'expenses',
      name: people.get(createdBy)?.name ?? '',
      label: category,
      date,
      currency,
      amount,
      baseAmount: inBase(scope, amount, currency, fxRate),
    });
  });
}

async function expectedInflows(scope: CompanyScope, accounts: CashAccount[], until: Day): Promise<Entry[]> {
  const rows = await scope.db.selectFrom('inflows').selectAll().execute();
  return accounts.flatMap(({ id: accountId, name, currency, rate, balanceAt, balanceDate }) =>
    rows
      .filter(({ sourceAccountId }) => sourceAccountId === accountId)
      .flatMap((row) => {
        // A balance is taken to hold its own day's inflows, unless they were entered after it.
        const from = row.createdAt >= balanceAt ? balanceDate : addDays(balanceDate, 1);
        const baseAmount = inBase(scope, row.amount, currency, rate);
        return inflowDays(row, from, until).map((date): Entry => ({
          id: `${row.id}-${date}`,
          refType: 'inflow',
          refId: row.id,
          count: 1,
          flow: date < scope.today ? 'received' : 'inflow',
          name: row.name,
          label: `Into ${name}`,
          date,
          currency,
          amount: row.amount,
          baseAmount,
          accountId,
        }));
      }),
  );
}

export async function loadCommitments(scope: CompanyScope, accounts: CashAccount[]) {
  const until = lastForecastDay(scope.today);
  const entries = await Promise.all([
    payments(scope, accounts),
    unbilledOrders(scope),
    expensesToReimburse(scope),
    expectedInflows(scope, accounts, until),
  ]);
  return entries.flat().filter(({ date, amount }) => date <= until && amount > 0);
}
