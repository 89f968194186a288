export { statusLook } from './invoiceLook';
export { FilteredInvoicesScreen } from './screens/FilteredInvoicesScreen';
export { InvoiceScreen } from './screens/InvoiceScreen';
export { InvoicesScreen } from './screens/InvoicesScreen';
