export { RollForwardScreen as default } from '@/features/reports';
