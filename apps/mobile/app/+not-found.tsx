export { NoSuchPageScreen as default } from '@/features/shell';
