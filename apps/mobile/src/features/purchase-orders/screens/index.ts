export { GoodsReceiptScreen } from './GoodsReceiptScreen';
export { OrderEditorScreen } from './OrderEditorScreen';
export { OrderListScreen } from './OrderListScreen';
export { OrderScreen } from './OrderScreen';
