export { CardEntryScreen } from './screens/CardEntryScreen';
export { CardsScreen } from './screens/CardsScreen';
export { StatementScreen } from './screens/StatementScreen';
