export { ReceiptGalleryScreen } from './screens/ReceiptGalleryScreen';
export { ReceiptScreen } from './screens/ReceiptScreen';
