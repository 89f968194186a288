export { ProjectedBalance } from './components/ProjectedBalance';
export { LAYER_LOOKS } from './layers';
export { CashListScreen } from './screens/CashListScreen';
export { ForecastScreen } from './screens/ForecastScreen';
export { InflowScreen } from './screens/InflowScreen';
export { PlanScreen } from './screens/PlanScreen';
export { shortfallOf } from './verdict';
