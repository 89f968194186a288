import type { InvoiceFigures } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { findRow, loadRow, updateRow } from '#platform/database/rows';
import type { InvoiceRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';

export const loadInvoice = (scope: CompanyScope, id: string) => loadRow(scope, 'invoices', id, 'invoice');

export const storeInvoice = (tx: CompanyTx, id: string, changes: Partial<InvoiceRow>) =>
  updateRow(tx, 'invoices', id, changes);

export const findVendor = (scope: CompanyScope, id: string | null) => findRow(scope, 'vendors', id);

export const findOrder = (scope: CompanyScope, id: string | null) => findRow(scope, 'purchaseOrders', id);

export const figuresOf = (row: InvoiceRow): InvoiceFigures => ({ ...row, lines: fromJson(row.lines) });

/** How an audit entry names the document. */
export const nameOf = ({ kind, number }: InvoiceRow) =>
  `${kind === 'invoice' ? 'invoice' : 'credit note'} ${number ?? 'without a number'}`;
