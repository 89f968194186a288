export { expenseApproval } from './queries.ts';
export { expenseRoutes } from './routes.ts';
