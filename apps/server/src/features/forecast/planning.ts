import {
  type Day,
  type ForecastQuery,
  lastForecastDay,
  type MinorUnits,
  type Planning,
  type Suggestion,
  suggestPlan,
  toAmount,
  tryPlan,
} from '@payables/domain';
import { isHeld } from '#features/approvals';
import { invoiceApproval } from '#features/invoices';
import type { Scope } from '#platform/scope';
import { loadCashBook, project } from './cash-book.ts';
import { openView } from './cash-view.ts';
import { openDiscounts } from './discounts.ts';
import { baseUnscheduled, invoiceNames, openInvoices, unscheduled } from './open-invoices.ts';

/** Keeps the answer small, and a whole plan within one payment run. At most half are chosen for their discount. */
const MOST_BILLS = 200;

export async function readPlanning(scope: Scope, { accountId }: ForecastQuery): Promise<Planning> {
  const { today } = scope;
  const book = await loadCashBook(scope);
  const view = openView(scope, book.accounts, accountId);
  const { currency, minimum, balances } = project(scope, book, view);
  const shown = (money: MinorUnits) => toAmount(money, currency);

  const offers = (await openDiscounts(scope, lastForecastDay(today)))
    .filter((offer) => offer.flow === 'approved' && view.holds(offer))
    .sort((a, b) => b.baseAmount - a.baseAmount);
  const largest = await openInvoices(scope, view)
    .select('id')
    .where('status', 'not in', ['pending_approval'])
    .where('dueDate', '<=', lastForecastDay(today))
    .orderBy(baseUnscheduled, 'desc')
    .limit(MOST_BILLS + 1)
    .execute();
  const ranked = [...offers.slice(0, MOST_BILLS / 2), ...largest, ...offers];
  const wanted = [...new Set(ranked.map(({ id }) => id))];
  const ids = wanted.slice(0, MOST_BILLS);

  const names = await invoiceNames(scope, ids);
  const rows =
    ids.length === 0
      ? []
      : await scope.db
          .selectFrom('invoices')
          .selectAll()
          .select([unscheduled.as('amount'), baseUnscheduled.as('baseAmount')])
          .$narrowType<{ dueDate: Day }>()
          .where('id', 'in', ids)
          .execute();
  const offerOn = new Map(offers.map((offer) => [offer.id, offer]));
  const bills = rows
    .filter((row) => !row.disputed && !isHeld(invoiceApproval, row) && view.worth(row) > 0)
    .map((row) => {
      const offer = offerOn.get(row.id);
      return {
        id: row.id,
        vendorName: names.get(row.id)?.name ?? '',
        number: row.number ?? '',
        dueDate: row.dueDate,
        paidIn: row.currency,
        amount: shown(view.worth(row)),
        discount: offer ? { amount: shown(view.worth(offer)), until: offer.date } : null,
      };
    })
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate) || a.id.localeCompare(b.id));
  return {
    today,
    currency,
    minimum: minimum === null ? null : shown(minimum),
    balances: balances.map(shown),
    bills,
    isPartial: wanted.length > MOST_BILLS,
  };
}

export async function readSuggestion(scope: Scope, query: ForecastQuery): Promise<Suggestion> {
  const planning = await readPlanning(scope, query);
  const payDates = suggestPlan(planning);
  return { ...tryPlan(planning, payDates), currency: planning.currency, payDates };
}
