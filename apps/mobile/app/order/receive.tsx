export { GoodsReceiptScreen as default } from '@/features/purchase-orders';
