export { StatementScreen as default } from '@/features/cards';
