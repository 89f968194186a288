export { isMainAmong, loadSourceAccount, loadSourceAccounts } from './queries.ts';
export { railReaches } from './rails.ts';
export { sourceAccountRoutes } from './routes.ts';
