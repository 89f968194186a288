export { CompanySetupScreen } from './screens/CompanySetupScreen';
export { CompanyDetailsScreen } from './screens/CompanyDetailsScreen';
