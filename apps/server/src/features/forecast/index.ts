export { sumLapsingDiscounts } from './discounts.ts';
export { watchMinimums } from './minimums.ts';
export { forecastRoutes } from './routes.ts';
