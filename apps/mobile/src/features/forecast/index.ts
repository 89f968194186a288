export { ProjectedBalance } from './components/ProjectedBalance';
export { LAYER_LOOKS } from './layers';
export { cashNewsOf } from './verdict';
