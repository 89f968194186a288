export { VendorEditorScreen } from './VendorEditorScreen';
export { VendorImportScreen } from './VendorImportScreen';
export { VendorListScreen } from './VendorListScreen';
