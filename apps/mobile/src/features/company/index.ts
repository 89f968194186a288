export { countries } from './components/CompanyFields';
