export { goodsReceiptRoutes } from './routes.ts';
