export { vendorRoutes } from './routes.ts';
export { sealBank } from './enter-bank-details.ts';
export { isSecondPerson } from './queries.ts';
export { listBankHistory } from './bank-history.ts';
export { mayDecline, requireDecliner, requireSecondPerson } from './settle-bank-change.ts';
