export { ProjectedBalance } from './components/ProjectedBalance';
export { LAYER_LOOKS } from './layers';
export { shortfallOf } from './verdict';
