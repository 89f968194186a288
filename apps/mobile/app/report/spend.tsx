export { SpendScreen as default } from '@/features/reports';
