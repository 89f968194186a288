import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import { Card, ConfirmSheet, Loaded, Page, Pair, RecordHead, RoundButton } from '@/components';
import {
  ActivitySection,
  ApprovalActions,
  ApprovalTrail,
  hasApprovalActions,
  RejectionNotice,
} from '@/features/approvals';
import { DocumentView } from '@/features/capture';
import { formatAmount, formatDate } from '@/format';
import { useExpense } from '../hooks/useExpense';
import { PAID_BY, STATUS_PILLS } from '../wording';

export function ExpenseScreen() {
  const { query, edit, askingDelete, setAskingDelete, deleting, remove } = useExpense();
  const shown = query.data;
  return (
    <Page
      title="Expense"
      onRefresh={query.refetch}
      actions={
        <>
          {shown?.actions.includes('edit') && <RoundButton icon={Pencil} label="Edit" onPress={edit} />}
          {shown?.actions.includes('delete') && (
            <RoundButton icon={Trash} tone="bad" label="Delete" onPress={() => setAskingDelete(true)} />
          )}
        </>
      }
      footer={shown && hasApprovalActions(shown) && <ApprovalActions kind="expense" item={shown} />}
    >
      <Loaded query={query}>
        {(expense) => (
          <>
            <RecordHead
              icon={Wallet}
              tone={STATUS_PILLS[expense.status].tone}
              amount={formatAmount(expense.amount, expense.currency)}
              note={expense.category}
              pills={[STATUS_PILLS[expense.status]]}
            />
            <RejectionNotice item={expense} />
            <Card>
              <Pair label="Filed by" value={expense.userName} />
              <Pair label="Date" value={formatDate(expense.date)} />
              <Pair label="Paid by" value={PAID_BY[expense.paidBy]} />
              <Pair label="Exchange rate" value={expense.fxRate?.toString()} />
              <Pair label="Receipts" value={String(expense.fileKeys.length || 'None')} />
            </Card>
            {expense.fileKeys.length > 0 && <DocumentView fileKeys={expense.fileKeys} />}
            <ApprovalTrail kind="expense" item={expense} />
            <ActivitySection kind="expense" item={expense} />
          </>
        )}
      </Loaded>
      <ConfirmSheet
        visible={askingDelete}
        danger
        title="Delete this expense?"
        message="Its receipts stay in your gallery."
        confirmLabel="Delete expense"
        loading={deleting}
        onConfirm={remove}
        onClose={() => setAskingDelete(false)}
      />
    </Page>
  );
}
