export { SourceAccountsScreen as default } from '@/features/payments';
