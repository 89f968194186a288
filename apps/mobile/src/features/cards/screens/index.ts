export { CardEntryScreen } from './CardEntryScreen';
export { CardsScreen } from './CardsScreen';
export { StatementScreen } from './StatementScreen';
