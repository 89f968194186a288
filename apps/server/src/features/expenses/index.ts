export { cardWarnings } from './card-warning.ts';
export { expenseApproval } from './queries.ts';
export { expenseRoutes } from './routes.ts';
