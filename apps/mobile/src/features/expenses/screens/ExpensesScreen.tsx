import type { Expense } from '@payables/domain';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { Fab, PageFrame, PagedList } from '@/components';
import { useExpensesInfiniteQuery } from '@/data/endpoints/expenses';
import { usePendingCards } from '@/features/outbox';
import { ExpenseCard } from '../components/ExpenseCard';

const fileExpense = () => router.push('/expense/edit');

export function ExpensesScreen() {
  const query = useExpensesInfiniteQuery();
  const pending = usePendingCards(['expense']);
  return (
    <PageFrame title="Expenses" scroll={false} fab={<Fab label="New expense" onPress={fileExpense} />}>
      <PagedList<Expense>
        query={query}
        pending={pending}
        renderItem={(expense) => <ExpenseCard expense={expense} />}
        empty={{
          icon: Wallet,
          title: 'No expenses yet',
          message: 'Claim back what you paid for, or account for a company card payment.',
          action: { label: 'File an expense', onPress: fileExpense },
        }}
      />
    </PageFrame>
  );
}
