export { notificationRoutes } from './routes.ts';
export { mailAlerts } from './mail-alerts.ts';
