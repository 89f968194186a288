export { OrderEditorScreen as default } from '@/features/purchase-orders';
