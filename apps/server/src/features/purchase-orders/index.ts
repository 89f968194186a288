export { linesInForce, progressColumns } from './order-lines.ts';
export { paymentsOf } from './order-payments.ts';
export { linkedPdf, orderTitle } from './order-pdf.ts';
export { latestLink, linkState, signedLinkId } from './portal-links.ts';
export { loadOrder, orderApproval, openForGoods } from './queries.ts';
export { alertBuyers, remindBuyers } from './remind-buyers.ts';
export { awaitsRevision, changesForVendor, columnsInForce, takesGoods } from './revisions.ts';
export { orderRoutes } from './routes.ts';
