export { ReceiptGalleryScreen } from './ReceiptGalleryScreen';
export { ReceiptScreen } from './ReceiptScreen';
