import { type Receipt } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wallet from 'lucide-react-native/icons/wallet';

import {
  Button,
  Card,
  ConfirmSheet,
  DateField,
  LeaveGuard,
  Loaded,
  PageFrame,
  RoundButton,
  Row,
  SwitchField,
  TextField,
} from '@/components';
import { useMe } from '@/data';
import { useReceiptQuery } from '@/data/endpoints/receipts';
import { DocumentView } from '@/features/capture';
import { openRecord } from '@/navigation';

import { AmountFields } from '../components/AmountFields';
import { ReadingRow } from '../components/ReadingRow';
import { useReceiptDetails } from '../hooks/useReceiptDetails';

const PICTURE_HEIGHT = 260;

export function ReceiptScreen() {
  const query = useReceiptQuery(useLocalSearchParams<{ id: string }>().id);
  const { user } = useMe();
  if (query.data?.userId === user.id) return <ReceiptDetails receipt={query.data} />;
  // A colleague's attachment can be looked at, but only they change it.
  return (
    <PageFrame title="Receipt">
      <Loaded query={query}>{({ fileKey }) => <DocumentView fileKeys={[fileKey]} />}</Loaded>
    </PageFrame>
  );
}

function ReceiptDetails({ receipt }: { receipt: Receipt }) {
  const { control, ...details } = useReceiptDetails(receipt);
  const { linkedTo } = receipt;
  return (
    <PageFrame
      title="Receipt"
      shows={receipt}
      actions={<RoundButton icon={Trash2} label="Delete receipt" onPress={() => details.setConfirming(true)} />}
      footer={<Button label="Save" size="footer" loading={details.isSaving} onPress={details.save} />}
    >
      <DocumentView fileKeys={[receipt.fileKey]} height={PICTURE_HEIGHT} />
      <Card variant="rows">
        {receipt.amount === null && <ReadingRow receipt={receipt} />}
        {linkedTo ? (
          <Row
            icon={Paperclip}
            title={linkedTo.type === 'expense' ? 'Attached to an expense' : 'Attached to a purchase order'}
            note="Detach it there before you delete it."
            onPress={() => openRecord(linkedTo.type, linkedTo.id)}
          />
        ) : (
          <Row
            icon={Wallet}
            title="File as an expense"
            note="With this receipt attached"
            onPress={() => details.fileExpense()}
          />
        )}
      </Card>
      <Card variant="form">
        <TextField control={control} name="merchant" label="Merchant" />
        <AmountFields control={control} />
        <DateField control={control} name="date" label="Date" optional />
        <SwitchField control={control} name="paidByCard" label="Paid by company card" />
      </Card>
      <ConfirmSheet
        visible={details.confirming}
        title="Delete this receipt?"
        message="This cannot be undone."
        confirmLabel="Delete"
        danger
        loading={details.isRemoving}
        onConfirm={details.remove}
        onClose={() => details.setConfirming(false)}
      />
      <LeaveGuard when={details.hasUnsavedWork} />
    </PageFrame>
  );
}
