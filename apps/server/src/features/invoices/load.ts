import type { InvoiceFigures } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { InvoiceRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';

export const loadInvoice = ({ db }: CompanyScope, id: string) =>
  db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('invoice'));

export const storeInvoice = ({ db }: CompanyTx, id: string, changes: Partial<InvoiceRow>) =>
  db.updateTable('invoices').set(changes).where('id', '=', id).execute();

export const findVendor = async ({ db }: CompanyScope, id: string | null) =>
  id ? db.selectFrom('vendors').selectAll().where('id', '=', id).executeTakeFirst() : undefined;

export const findOrder = async ({ db }: CompanyScope, id: string | null) =>
  id ? db.selectFrom('purchaseOrders').selectAll().where('id', '=', id).executeTakeFirst() : undefined;

export const figuresOf = (row: InvoiceRow): InvoiceFigures => ({ ...row, lines: fromJson(row.lines) });

/** How an audit entry names the document. */
export const nameOf = ({ kind, number }: InvoiceRow) =>
  `${kind === 'invoice' ? 'invoice' : 'credit note'} ${number ?? 'without a number'}`;
