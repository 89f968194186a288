export { sourceAccountRoutes } from './routes.ts';
export { loadSourceAccount, railReaches } from './source-accounts.ts';
