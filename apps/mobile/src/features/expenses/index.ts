export { ExpenseCard } from './components/ExpenseCard';
