export { InvoiceEditorScreen } from './InvoiceEditorScreen';
