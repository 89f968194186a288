export { AgingScreen } from './AgingScreen';
export { EntriesScreen } from './EntriesScreen';
export { OpenItemsScreen } from './OpenItemsScreen';
export { ReportsScreen } from './ReportsScreen';
export { RollForwardScreen } from './RollForwardScreen';
export { SpendScreen } from './SpendScreen';
export { UnbilledScreen } from './UnbilledScreen';
export { VendorStatementScreen } from './VendorStatementScreen';
