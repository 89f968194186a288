export { GoodsReceiptScreen } from './screens/GoodsReceiptScreen';
export { OrderEditorScreen } from './screens/OrderEditorScreen';
export { OrderListScreen } from './screens/OrderListScreen';
export { OrderScreen } from './screens/OrderScreen';
