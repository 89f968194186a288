export { companyRoutes } from './routes.ts';
export { issueConsoleResetLink } from './console-reset-link.ts';
