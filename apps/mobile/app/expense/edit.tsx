export { ExpenseEditorScreen as default } from '@/features/expenses';
