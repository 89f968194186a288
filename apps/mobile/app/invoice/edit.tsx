export { InvoiceEditorScreen as default } from '@/features/invoice-editor';
