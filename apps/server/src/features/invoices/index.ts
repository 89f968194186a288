export { balanceColumns, invoiceApproval } from './approval.ts';
export { isApproved } from './present.ts';
export { filterInvoices, type InvoiceFilter, sumInvoices } from './queries.ts';
export { invoiceRoutes } from './routes.ts';
