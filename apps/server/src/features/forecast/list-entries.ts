import {
  type CashEntryPage,
  type CashEntryQuery,
  type Day,
  lastForecastDay,
  type MinorUnits,
  type PageQuery,
  toAmount,
} from '@payables/domain';
import { decodeCursor, encodeCursor, readPage } from '#platform/database/listing';
import type { Scope } from '#platform/scope';
import { chooseMovements, loadCashBook, totalOf } from './cash-book.ts';
import { type CashView, openView } from './cash-view.ts';
import type { Entry } from './commitments.ts';
import { baseUnscheduled, invoiceNames, layerOf, openInvoices, STATUS_OF_LAYER, unscheduled } from './open-invoices.ts';

/** An invoice's names are read only once it is on the page. */
export const invoiceEntry = (id: string, status: string) =>
  ({ id, refType: 'invoice', refId: id, flow: layerOf(status), count: 1, name: '', label: '' }) as const;

/** The invoices that can be on the page, and one more to show whether another follows. */
async function nextInvoices(scope: Scope, view: CashView, { flow, from, to, limit, cursor }: CashEntryQuery) {
  if ((flow && flow !== 'approved' && flow !== 'awaiting') || (to && to < scope.today)) return [];
  let rows = openInvoices(scope, view)
    .select(['id', 'dueDate', 'status', 'currency', unscheduled.as('amount'), baseUnscheduled.as('baseAmount')])
    .$narrowType<{ dueDate: Day }>()
    .where('dueDate', '<=', lastForecastDay(scope.today));
  if (flow) rows = rows.where('status', '=', STATUS_OF_LAYER[flow]);
  if (from && from > scope.today) rows = rows.where('dueDate', '>=', from);
  if (to) rows = rows.where('dueDate', '<=', to);
  const { items } = await readPage(rows, { limit: limit + 1, cursor }, ['dueDate', 'id'], 'asc');
  return items.map(({ status, dueDate, ...row }): Entry => ({
    ...row,
    ...invoiceEntry(row.id, status),
    date: dueDate,
  }));
}

export async function pageOfEntries(
  scope: Scope,
  view: CashView,
  entries: Entry[],
  { limit, cursor }: PageQuery,
  totals: { count: number; amount: MinorUnits },
): Promise<CashEntryPage> {
  const placeOf = ({ date, id }: Entry) => `${date} ${id}`;
  const after = cursor ? decodeCursor(cursor, 2).join(' ') : '';
  const rest = entries.filter((entry) => placeOf(entry) > after).sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
  const page = rest.slice(0, limit);
  const last = rest.length > limit ? page.at(-1) : undefined;
  const invoiceIds = page.filter(({ refType }) => refType === 'invoice').map(({ id }) => id);
  const names = await invoiceNames(scope, invoiceIds);
  return {
    items: page.map((entry) => ({
      ...entry,
      ...names.get(entry.id),
      amount: toAmount(view.worth(entry), view.currency),
      original:
        entry.currency === view.currency
          ? null
          : { amount: toAmount(entry.amount, entry.currency), currency: entry.currency },
    })),
    nextCursor: last ? encodeCursor([last.date, last.id]) : null,
    totals: { count: totals.count, amount: toAmount(totals.amount, view.currency), currency: view.currency },
  };
}

export async function listEntries(scope: Scope, query: CashEntryQuery) {
  const book = await loadCashBook(scope);
  const view = openView(scope, book.accounts, query.accountId);
  const entries = [
    ...chooseMovements(scope.today, book.commitments.filter(view.holds), query),
    ...(await nextInvoices(scope, view, query)),
  ];
  const totals = totalOf(view, chooseMovements(scope.today, book.movements.filter(view.holds), query));
  return pageOfEntries(scope, view, entries, query, totals);
}
