export { CardEntryScreen as default } from '@/features/cards';
