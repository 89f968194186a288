export { AgingScreen } from './screens/AgingScreen';
export { EntriesScreen } from './screens/EntriesScreen';
export { OpenItemsScreen } from './screens/OpenItemsScreen';
export { ReportsScreen } from './screens/ReportsScreen';
export { RollForwardScreen } from './screens/RollForwardScreen';
export { SpendScreen } from './screens/SpendScreen';
export { StatementScreen } from './screens/StatementScreen';
export { UnbilledScreen } from './screens/UnbilledScreen';
