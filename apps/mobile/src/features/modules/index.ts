export { useModules } from './hooks/useModules';
