import {
  exceptionsOf,
  type InvoiceBody,
  type InvoiceCheck,
  type InvoicePage,
  type InvoiceQuery,
  type MinorUnits,
  toAmount,
} from '@payables/domain';
import { sql } from 'kysely';
import { currentWarnings, missingRate } from '#features/approvals';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import { searching, vendorNamed } from '#platform/database/search';
import type { Scope } from '#platform/scope';
import { invoiceApproval } from './approval.ts';
import { submitBlockers } from './blockers.ts';
import { composeDraft } from './compose-draft.ts';
import { loadInvoice } from './load.ts';
import { presentInvoices } from './present.ts';

export type InvoiceFilter = Omit<InvoiceQuery, 'limit' | 'cursor' | 'q'>;

/** The rows of a list. The dashboard sums these same rows, so a figure always equals its list. */
export function filterInvoices(
  { db }: Scope,
  { status, kind, vendorId, poId, matchStatus, owed, dueFrom, dueTo }: InvoiceFilter,
) {
  let rows = db.selectFrom('invoices');
  // Literals, so that the partial indexes apply.
  if (owed) rows = rows.where('owed', '=', sql.lit(1));
  if (matchStatus) rows = rows.where('matchStatus', '=', sql.lit(matchStatus));
  if (status) rows = rows.where('status', 'in', status);
  if (kind) rows = rows.where('kind', '=', sql.lit(kind));
  if (vendorId) rows = rows.where('vendorId', '=', vendorId);
  if (poId) rows = rows.where('poId', '=', poId);
  if (dueFrom) rows = rows.where('dueDate', '>=', dueFrom);
  if (dueTo) rows = rows.where('dueDate', '<=', dueTo);
  return rows;
}

type Invoices = ReturnType<typeof filterInvoices>;

const totalOf = (rows: Invoices) =>
  rows
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('count'),
      fn.coalesce(fn.sum<MinorUnits>('baseBalance'), lit(0 as MinorUnits)).as('amount'),
    ])
    .executeTakeFirstOrThrow();

export const sumInvoices = (scope: Scope, filter: InvoiceFilter) => totalOf(filterInvoices(scope, filter));

export async function listInvoices(scope: Scope, query: InvoiceQuery): Promise<InvoicePage> {
  const { q } = query;
  let listed = filterInvoices(scope, query);
  if (q)
    listed = listed.where(await searching(scope, 'invoices', { text: q, or: [vendorNamed(scope, 'vendorId', q)] }));
  const first = query.matchStatus === 'exception' ? 'stakeOrder' : query.owed && 'dueDate';
  const order = first ? [first, 'id'] : ['id'];
  // Finding the page in an index alone spares reading the wide rows that it passes over.
  const keys = listed.select(first ? [first, 'id'] : ['id']);
  const page = await readPage(keys, query, order, first ? 'asc' : 'desc');
  const ids = page.items.map(({ id }) => id);
  const rows = ids.length > 0 ? await scope.db.selectFrom('invoices').selectAll().where('id', 'in', ids).execute() : [];
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));

  const { baseCurrency: currency } = scope.company;
  const sum = first && !query.cursor ? await totalOf(listed) : null;
  return {
    items: await presentInvoices(scope, invoiceApproval, rows),
    nextCursor: page.nextCursor,
    totals: sum && { count: sum.count, amount: toAmount(sum.amount, currency), currency },
  };
}

export async function checkDraft(scope: Scope, { id, ...body }: InvoiceBody & { id?: string }): Promise<InvoiceCheck> {
  const row = await composeDraft(scope, body, id ? await loadInvoice(scope, id) : undefined);
  const match = fromJson(row.match);
  return {
    matchStatus: match.status,
    lines: match.lines,
    exceptions: exceptionsOf(match).map(({ message }) => message),
    warnings: await currentWarnings(scope, invoiceApproval, row),
    blockers: [...(await submitBlockers(scope, row)), ...missingRate(scope, row)],
  };
}
