export { CompanySetupScreen } from './screens/CompanySetupScreen';
