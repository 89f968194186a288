export { CompanyDetailsScreen } from './CompanyDetailsScreen';
export { CompanySetupScreen } from './CompanySetupScreen';
