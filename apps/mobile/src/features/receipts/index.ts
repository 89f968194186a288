export { ReceiptStrip } from './components/ReceiptStrip';
export { ReceiptGalleryScreen } from './screens/ReceiptGalleryScreen';
export { ReceiptScreen } from './screens/ReceiptScreen';
