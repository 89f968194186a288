export { firstAccountLink, issueLink, storeResetLink } from './links.ts';
export { toUser } from './queries.ts';
export { accountRoutes, serverInfoRoute } from './routes.ts';
export { endSessions } from './sessions.ts';
export { payingRoutes } from './paying-routes.ts';
