export { ReceiptStrip } from './components/ReceiptStrip';
