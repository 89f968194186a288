export { invoiceApproval } from './approval.ts';
export { filterInvoices, type InvoiceFilter, sumInvoices } from './queries.ts';
export { invoiceRoutes } from './routes.ts';
