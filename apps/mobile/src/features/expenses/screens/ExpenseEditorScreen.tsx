import { type Expense, type Receipt } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import { Controller } from 'react-hook-form';
import {
  Card,
  DateField,
  DraftButtons,
  FieldFrame,
  LeaveGuard,
  Loaded,
  NumberField,
  PageFrame,
  PickField,
  Segments,
} from '@/components';
import { useSettled } from '@/data';
import { useExpenseQuery } from '@/data/endpoints/expenses';
import { useReceiptQuery } from '@/data/endpoints/receipts';
import { AmountFields, ReceiptStrip } from '@/features/receipts';
import { useExpenseEditor } from '../hooks/useExpenseEditor';
import { CATEGORIES, PAID_BY } from '../wording';

const asChoice = (value: string) => ({ value, label: value });
const payers = Object.entries(PAID_BY).map(([value, label]) => ({ value, label }));

export function ExpenseEditorScreen() {
  const { id = '', receiptId = '' } = useLocalSearchParams<{ id?: string; receiptId?: string }>();
  const expense = useExpenseQuery(id, { skip: !id });
  const receipt = useReceiptQuery(receiptId, { skip: !receiptId });
  const settled = useSettled(expense);
  if (id ? settled : !receiptId || receipt.data) return <ExpenseForm expense={expense.data} from={receipt.data} />;
  return (
    <PageFrame title={id ? 'Edit expense' : 'New expense'} nav="close">
      <Loaded query={{ ...(id ? expense : receipt), data: undefined }}>{() => null}</Loaded>
    </PageFrame>
  );
}

function ExpenseForm({ expense, from }: { expense?: Expense; from?: Receipt }) {
  const { control, running, ...editor } = useExpenseEditor(expense, from);
  const categories = [...new Set(expense ? [...CATEGORIES, expense.category] : CATEGORIES)].map(asChoice);
  return (
    <PageFrame
      title={expense ? 'Edit expense' : 'New expense'}
      nav="close"
      footer={
        <DraftButtons
          submitLabel="Submit for approval"
          running={running}
          onSaveDraft={editor.saveDraft}
          onSubmit={editor.submit}
        />
      }
    >
      <ReceiptStrip title="Receipts" chosenIds={editor.receiptIds} onToggle={editor.toggleReceipt} />
      <Card variant="form">
        <PickField control={control} name="category" label="Category" options={categories} />
        <AmountFields control={control} />
        {!!editor.rateHint && (
          <NumberField control={control} name="fxRate" label="Exchange rate" hint={editor.rateHint} />
        )}
        <DateField control={control} name="date" label="Date" />
        <FieldFrame label="Paid by">
          <Controller
            control={control}
            name="paidBy"
            render={({ field }) => (
              <Segments<string> label="Paid by" options={payers} value={field.value} onChange={field.onChange} />
            )}
          />
        </FieldFrame>
      </Card>
      <LeaveGuard when={editor.unsaved} />
    </PageFrame>
  );
}
