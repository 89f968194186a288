export { vendorRoutes } from './routes.ts';
export { sealBank } from './enter-bank-details.ts';
export { isSecondPerson } from './queries.ts';
export { requireSecondPerson } from './settle-bank-change.ts';
