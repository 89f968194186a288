export { linesInForce } from './order-lines.ts';
export { loadOrder, orderApproval } from './queries.ts';
export { orderRoutes } from './routes.ts';
export { latestLink, linkState, signedLinkId } from './portal-links.ts';
