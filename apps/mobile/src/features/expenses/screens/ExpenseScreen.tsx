import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import { Card, Loaded, PageFrame, Pair, RecordHead, RoundButton } from '@/components';
import { useExpenseQuery } from '@/data/endpoints/expenses';
import {
  ActivitySection,
  ApprovalActions,
  ApprovalTrail,
  hasApprovalActions,
  ApprovalNotices,
} from '@/features/approvals';
import { DocumentView } from '@/features/capture';
import { SourcePayments } from '@/features/payments';
import { formatAmount, formatFullDate } from '@/format';
import { DeleteExpense } from '../components/DeleteExpense';
import { PAID_BY, statusOf } from '../wording';

export function ExpenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useExpenseQuery(id);
  const edit = () => router.push({ pathname: '/expense/edit', params: { id } });
  const shown = query.data;
  return (
    <PageFrame
      title="Expense"
      onRefresh={query.refetch}
      actions={shown?.actions.includes('edit') && <RoundButton icon={Pencil} label="Edit" onPress={edit} />}
      footer={shown && hasApprovalActions(shown) && <ApprovalActions kind="expense" item={shown} />}
    >
      <Loaded query={query}>
        {(expense) => (
          <>
            <RecordHead
              icon={Wallet}
              tone={statusOf(expense).tone}
              amount={formatAmount(expense.amount, expense.currency)}
              note={expense.category}
              pills={[statusOf(expense)]}
            />
            <ApprovalNotices item={expense} />
            <Card>
              <Pair label="Filed by" value={expense.userName} />
              <Pair label="Date" value={formatFullDate(expense.date)} />
              <Pair label="Paid by" value={PAID_BY[expense.paidBy]} />
              <Pair
                label={expense.status === 'reimbursed' ? 'Reimbursed on' : 'To be paid on'}
                value={expense.payDate && formatFullDate(expense.payDate)}
              />
              <Pair label="Exchange rate" value={expense.fxRate === 1 ? null : expense.fxRate?.toString()} />
              <Pair label="Card statement" value={expense.cardTxnId && 'Paired'} />
              <Pair label="Receipts" value={String(expense.fileKeys.length || 'None')} />
            </Card>
            <SourcePayments
              sourceId={expense.id}
              owed={expense.status === 'approved' && expense.paidBy === 'personal' ? expense.amount : 0}
            />
            {expense.fileKeys.length > 0 && <DocumentView fileKeys={expense.fileKeys} />}
            <ApprovalTrail kind="expense" item={expense} />
            <ActivitySection kind="expense" item={expense} />
            {expense.actions.includes('delete') && <DeleteExpense id={expense.id} />}
          </>
        )}
      </Loaded>
    </PageFrame>
  );
}
