export { VendorListScreen as default } from '@/features/vendors';
