import type { Expense } from '@payables/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { RecordCard } from '@/components';
import { formatAmount, formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { PAID_BY, statusOf } from '../wording';

export function ExpenseCard({ expense }: { expense: Expense }) {
  const status = statusOf(expense);
  return (
    <RecordCard
      icon={Wallet}
      tone={status.tone}
      pills={[status]}
      title={expense.category}
      note={`${expense.userName} · ${PAID_BY[expense.paidBy]}`}
      amount={formatAmount(expense.amount, expense.currency)}
      date={formatFullDate(expense.date)}
      onPress={() => openRecord('expense', expense.id)}
    />
  );
}
