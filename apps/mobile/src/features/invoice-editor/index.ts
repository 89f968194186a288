export { InvoiceEditorScreen } from './screens/InvoiceEditorScreen';
