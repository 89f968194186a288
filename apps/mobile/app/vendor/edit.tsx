export { VendorEditorScreen as default } from '@/features/vendors';
