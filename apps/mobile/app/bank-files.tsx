export { BankFilesScreen as default } from '@/features/payments';
