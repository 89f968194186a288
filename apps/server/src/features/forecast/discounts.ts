import { addDays, type Day, earlyDiscount, LAPSING_DAYS, type PageQuery } from '@payables/domain';
import { sql } from 'kysely';
import { fromJson } from '#platform/database/json';
import type { CompanyScope, Scope } from '#platform/scope';
import { totalOf } from './cash-book.ts';
import { inBase, openView } from './cash-view.ts';
import type { Entry } from './commitments.ts';
import { invoiceEntry, pageOfEntries } from './list-entries.ts';
import { openInvoices, unscheduled } from './open-invoices.ts';

/** The savings whose last day is from today to `until`, on what is not yet scheduled. */
export async function openDiscounts(scope: CompanyScope, until: Day): Promise<Entry[]> {
  // A literal, so that the partial index applies.
  const offering = scope.db.selectFrom('vendors').where(sql<boolean>`terms like '%discount%'`);
  const entries: Entry[] = [];
  for (const offer of await offering.select('terms').distinct().execute()) {
    const terms = fromJson(offer.terms);
    if (terms.discountDays === undefined) continue;
    const rows = await openInvoices(scope)
      .select(['id', 'status', 'issueDate', 'currency', 'fxRate', unscheduled.as('available')])
      .$narrowType<{ issueDate: Day }>()
      .where('vendorId', 'in', offering.select('id').where('terms', '=', offer.terms))
      .where('issueDate', '>=', addDays(scope.today, -terms.discountDays))
      .where('issueDate', '<=', addDays(until, -terms.discountDays))
      .execute();
    for (const { id, status, issueDate, currency, fxRate, available } of rows) {
      const discount = earlyDiscount(terms, issueDate, available, currency);
      if (!discount) continue;
      const { amount, until: date } = discount;
      entries.push({
        date,
        currency,
        amount,
        baseAmount: inBase(scope, amount, currency, fxRate),
        ...invoiceEntry(id, status),
      });
    }
  }
  return entries;
}

const lapsing = (scope: Scope) => openDiscounts(scope, addDays(scope.today, LAPSING_DAYS));

export const sumLapsingDiscounts = async (scope: Scope) => totalOf(openView(scope, []), await lapsing(scope));

export async function listLapsingDiscounts(scope: Scope, page: PageQuery) {
  const view = openView(scope, []);
  const entries = await lapsing(scope);
  return pageOfEntries(scope, view, entries, page, totalOf(view, entries));
}
