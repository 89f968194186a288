export { CashListScreen } from './CashListScreen';
export { ForecastScreen } from './ForecastScreen';
export { InflowScreen } from './InflowScreen';
export { PlanScreen } from './PlanScreen';
