export { OrderListScreen as default } from '@/features/purchase-orders';
