export { FilteredInvoicesScreen } from './FilteredInvoicesScreen';
export { InvoiceScreen } from './InvoiceScreen';
export { InvoicesScreen } from './InvoicesScreen';
