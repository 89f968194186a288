export { SourcePayments } from './components/SourcePayments';
export { BankFilesScreen } from './screens/BankFilesScreen';
export { PaymentScreen } from './screens/PaymentScreen';
export { PaymentsScreen } from './screens/PaymentsScreen';
export { PinScreen } from './screens/PinScreen';
export { SchedulerScreen } from './screens/SchedulerScreen';
export { SourceAccountsScreen } from './screens/SourceAccountsScreen';
export { StaffBankScreen } from './screens/StaffBankScreen';
