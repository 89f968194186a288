// Joins the features into one server.
import { accountRoutes, payingRoutes, serverInfoRoute } from '#features/accounts';
import { activityRoutes } from '#features/activity';
import { approvalRoutes } from '#features/approvals';
import { bankFileRoutes } from '#features/bank-files';
import { captureRoutes } from '#features/capture';
import { companyRoutes } from '#features/companies';
import { dashboardRoutes } from '#features/dashboard';
import { expenseApproval, expenseRoutes } from '#features/expenses';
import { forecastRoutes } from '#features/forecast';
import { goodsReceiptRoutes } from '#features/goods-receipts';
import { intakeRoutes } from '#features/intake';
import { invoiceApproval, invoiceRoutes } from '#features/invoices';
import { mediaRoutes } from '#features/media';
import { notificationRoutes } from '#features/notifications';
import { paymentRoutes } from '#features/payments';
import { orderApproval, orderRoutes } from '#features/purchase-orders';
import { receiptRoutes } from '#features/receipts';
import { reportRoutes } from '#features/reports';
import { restoreReviewRoutes } from '#features/restore-review';
import { sourceAccountRoutes } from '#features/source-accounts';
import { staffBankRoutes } from '#features/staff-banks';
import { cardRoutes } from '#features/cards';
import { ticketRoutes } from '#features/tickets';
import { vendorRoutes } from '#features/vendors';
import { createServer } from '#platform/http/server';
import type { Services } from '#platform/services';
import { sweeps } from './background.ts';
import { DEMO_ACCOUNTS, demoRoutes } from './demo/index.ts';
import { portalPages } from './portal/index.ts';

const itemTypes = { invoice: invoiceApproval, purchase_order: orderApproval, expense: expenseApproval };

const routes = [
  accountRoutes,
  companyRoutes,
  vendorRoutes,
  orderRoutes,
  goodsReceiptRoutes,
  mediaRoutes,
  captureRoutes,
  invoiceRoutes,
  intakeRoutes,
  receiptRoutes,
  expenseRoutes,
  approvalRoutes(itemTypes),
  activityRoutes(itemTypes),
  notificationRoutes,
  reportRoutes,
  dashboardRoutes,
  forecastRoutes,
  payingRoutes,
  staffBankRoutes,
  sourceAccountRoutes,
  paymentRoutes,
  bankFileRoutes,
  restoreReviewRoutes,
  ticketRoutes,
  cardRoutes,
].flat();

export async function createApp(services: Services, webFolder?: string) {
  const byMode = services.settings.isDemo
    ? [serverInfoRoute(DEMO_ACCOUNTS), ...demoRoutes(sweeps)]
    : [serverInfoRoute([])];
  const app = await createServer(services, [...routes, ...byMode], webFolder);
  await app.register(portalPages(services), { prefix: '/portal' });
  return app;
}
