export { extractInvoice } from './extract-invoice.ts';
export { isSameVendor, vendorKey } from './find-vendor.ts';
export { learnFromInvoice } from './learn.ts';
export { captureRoutes } from './routes.ts';
