import type { Expense } from '@payables/domain';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { Fab, Page, PagedList } from '@/components';
import { useExpensesInfiniteQuery } from '@/data/endpoints/expenses';
import { usePendingCards } from '@/features/outbox';
import { ExpenseCard } from '../components/ExpenseCard';

export function ExpensesScreen() {
  const query = useExpensesInfiniteQuery();
  const pending = usePendingCards(['expense']);
  return (
    <Page
      title="Expenses"
      scroll={false}
      fab={<Fab label="New expense" onPress={() => router.push('/expense/edit')} />}
    >
      <PagedList<Expense>
        query={query}
        pending={pending}
        renderItem={(expense) => <ExpenseCard expense={expense} />}
        empty={{ icon: Wallet, title: 'No expenses yet', message: 'Tap + to file something that you paid for.' }}
      />
    </Page>
  );
}
