export { CompanySetupScreen } from './screens/CompanySetupScreen';
export { CompanyDetailsScreen } from './screens/CompanyDetailsScreen';
export { countries } from './components/CompanyFields';
