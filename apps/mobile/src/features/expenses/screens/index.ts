export { ExpenseEditorScreen } from './ExpenseEditorScreen';
export { ExpenseScreen } from './ExpenseScreen';
export { ExpensesScreen } from './ExpensesScreen';
