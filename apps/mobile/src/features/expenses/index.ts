export { ExpenseCard } from './components/ExpenseCard';
export { ExpensesScreen } from './screens/ExpensesScreen';
