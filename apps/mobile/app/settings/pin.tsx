export { PinScreen as default } from '@/features/payments';
