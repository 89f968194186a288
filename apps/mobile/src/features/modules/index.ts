export { useModules } from './hooks/useModules';
export { ModulesScreen } from './screens/ModulesScreen';
export { WhatsNewScreen } from './screens/WhatsNewScreen';
