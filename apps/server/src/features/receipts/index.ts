export { linkReceipts } from './link-receipts.ts';
export { receiptsLinkedTo } from './queries.ts';
export { receiptRoutes } from './routes.ts';
