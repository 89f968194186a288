export { staffBankRoutes } from './routes.ts';
export { enterOwnBank } from './staff-banks.ts';
