export { AgingScreen as default } from '@/features/reports';
