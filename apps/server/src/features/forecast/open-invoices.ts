// Invoices can be many, so the database sums and pages them.
import { type Day, lastForecastDay, type MinorUnits } from '@payables/domain';
import { sql } from 'kysely';
import type { CompanyScope } from '#platform/scope';
import type { CashView, Movement } from './cash-view.ts';

export const STATUS_OF_LAYER = { approved: 'approved', awaiting: 'pending_approval' } as const;
export const layerOf = (status: string) => (status === 'approved' ? 'approved' : 'awaiting');

/** What is in a payment already is counted with that payment. */
export const unscheduled = sql<MinorUnits>`(balance - reserved)`;
export const baseUnscheduled = sql<MinorUnits>`(case when reserved = 0 then "baseBalance"
  else round("baseBalance" * 1.0 * (balance - reserved) / balance) end)`;

/** Invoices with something left to schedule. Given a view, those that it pays. */
export function openInvoices({ db }: CompanyScope, view?: CashView) {
  const rows = db.selectFrom('invoices').where('owed', '=', sql.lit(1)).whereRef('balance', '>', 'reserved');
  if (!view?.account) return rows;
  return view.account.paysBills ? rows.where('currency', '=', view.currency) : rows.where(sql.lit(false));
}

export async function invoicesByDay(scope: CompanyScope): Promise<Movement[]> {
  const days = await openInvoices(scope)
    .where('dueDate', '<=', lastForecastDay(scope.today))
    .select(({ fn }) => [
      'dueDate as date',
      'status',
      'currency',
      fn.countAll<number>().as('count'),
      fn.sum<MinorUnits>(unscheduled).as('amount'),
      fn.sum<MinorUnits>(baseUnscheduled).as('baseAmount'),
    ])
    .groupBy(['dueDate', 'status', 'currency'])
    .$narrowType<{ date: Day }>()
    .execute();
  return days.map(({ status, ...day }) => ({ flow: layerOf(status), ...day }));
}

/** The vendor's name and the number of each of a page of invoices. */
export async function invoiceNames({ db }: CompanyScope, ids: string[]) {
  if (ids.length === 0) return new Map<string, { name: string; label: string }>();
  const rows = await db
    .selectFrom('invoices')
    .innerJoin('vendors', 'vendors.id', 'invoices.vendorId')
    .select(['invoices.id', 'name', 'number'])
    .where('invoices.id', 'in', ids)
    .execute();
  return new Map(rows.map(({ id, name, number }) => [id, { name, label: number ?? '' }]));
}
