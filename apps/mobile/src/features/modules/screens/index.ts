export { ModulesScreen } from './ModulesScreen';
export { WhatsNewScreen } from './WhatsNewScreen';
