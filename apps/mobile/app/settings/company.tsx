export { CompanyDetailsScreen as default } from '@/features/company';
