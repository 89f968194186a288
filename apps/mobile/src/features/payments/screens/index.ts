export { BankFilesScreen } from './BankFilesScreen';
export { DemoSettingsScreen } from './DemoSettingsScreen';
export { PaymentScreen } from './PaymentScreen';
export { PaymentsScreen } from './PaymentsScreen';
export { PinScreen } from './PinScreen';
export { SchedulerScreen } from './SchedulerScreen';
export { SourceAccountsScreen } from './SourceAccountsScreen';
export { StaffBankScreen } from './StaffBankScreen';
