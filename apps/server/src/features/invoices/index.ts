export { balanceColumns, invoiceApproval, readInvoice } from './approval.ts';
export { composeDraft } from './compose-draft.ts';
export { findVendor, storeInvoice } from './load.ts';
export { applyCredit } from './credits.ts';
export { isApproved } from './present.ts';
export { filterInvoices, type InvoiceFilter, sumInvoices } from './queries.ts';
export { invoiceRoutes } from './routes.ts';
export { insertDraft } from './save-draft.ts';
