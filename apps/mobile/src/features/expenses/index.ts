export { ExpenseCard } from './components/ExpenseCard';
export { ExpenseEditorScreen } from './screens/ExpenseEditorScreen';
export { ExpenseScreen } from './screens/ExpenseScreen';
export { ExpensesScreen } from './screens/ExpensesScreen';
