export { SchedulerScreen as default } from '@/features/payments';
