export { VendorField } from './components/VendorField';
export { VendorEditorScreen } from './screens/VendorEditorScreen';
export { VendorListScreen } from './screens/VendorListScreen';
export { BankHistory } from './components/BankHistory';
export { VendorImportScreen } from './screens/VendorImportScreen';
