export { extractInvoice } from './extract-invoice.ts';
export { captureRoutes } from './routes.ts';
