export { VendorImportScreen as default } from '@/features/vendors';
