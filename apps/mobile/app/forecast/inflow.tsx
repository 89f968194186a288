export { InflowScreen as default } from '@/features/forecast';
