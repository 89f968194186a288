export { ReceiptGalleryScreen as default } from '@/features/receipts';
