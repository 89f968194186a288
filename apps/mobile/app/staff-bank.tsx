export { StaffBankScreen as default } from '@/features/payments';
