export { FilteredInvoicesScreen as default } from '@/features/invoices';
