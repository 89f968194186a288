export { TicketsScreen as default } from '@/features/support';
