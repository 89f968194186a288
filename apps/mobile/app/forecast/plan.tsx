export { PlanScreen as default } from '@/features/forecast';
