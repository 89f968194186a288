export { CompanySetupScreen as default } from '@/features/company';
