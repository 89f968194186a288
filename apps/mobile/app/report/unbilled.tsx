export { UnbilledScreen as default } from '@/features/reports';
