export { extractInvoice } from './extract-invoice.ts';
export { learnFromInvoice } from './learn.ts';
export { captureRoutes } from './routes.ts';
