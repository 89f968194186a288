export { PersonScreen as default } from '@/features/settings';
