export { VendorField } from './components/VendorField';
export { BankHistory } from './components/BankHistory';
