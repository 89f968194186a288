export { OpenItemsScreen as default } from '@/features/reports';
