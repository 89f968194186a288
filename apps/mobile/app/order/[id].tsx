export { OrderScreen as default } from '@/features/purchase-orders';
