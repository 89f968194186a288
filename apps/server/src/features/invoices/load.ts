import type { InvoiceFigures } from '@payables/domain';
import { findRow, loadRow } from '#platform/database/batch';
import { fromJson } from '#platform/database/json';
import type { InvoiceRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';

export const loadInvoice = (scope: CompanyScope, id: string) => loadRow(scope, 'invoices', id, 'invoice');

export const storeInvoice = ({ db }: CompanyTx, id: string, changes: Partial<InvoiceRow>) =>
  db.updateTable('invoices').set(changes).where('id', '=', id).execute();

export const findVendor = (scope: CompanyScope, id: string | null) => findRow(scope, 'vendors', id);

export const findOrder = (scope: CompanyScope, id: string | null) => findRow(scope, 'purchaseOrders', id);

export const figuresOf = (row: InvoiceRow): InvoiceFigures => ({ ...row, lines: fromJson(row.lines) });

/** How an audit entry names the document. */
export const nameOf = ({ kind, number }: InvoiceRow) =>
  `${kind === 'invoice' ? 'invoice' : 'credit note'} ${number ?? 'without a number'}`;
