export { CashListScreen as default } from '@/features/forecast';
