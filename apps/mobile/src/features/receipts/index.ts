export { ReceiptStrip } from './components/ReceiptStrip';
export { AmountFields } from './components/AmountFields';
