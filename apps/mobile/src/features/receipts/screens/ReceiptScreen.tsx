import { CURRENCIES, type Receipt } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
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
  NumberField,
  Page,
  PickField,
  RoundButton,
  Row,
  SwitchField,
  TextField,
} from '@/components';
import { useReceiptQuery } from '@/data/endpoints/receipts';
import { DocumentView } from '@/features/capture';
import { openRecord } from '@/navigation';

import { useReceiptDetails } from '../hooks/useReceiptDetails';

const PICTURE_HEIGHT = 260;
const currencies = CURRENCIES.map((code) => ({ value: code, label: code }));

export function ReceiptScreen() {
  const query = useReceiptQuery(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <ReceiptDetails receipt={query.data} />;
  return (
    <Page title="Receipt">
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

function ReceiptDetails({ receipt }: { receipt: Receipt }) {
  const { control, ...details } = useReceiptDetails(receipt);
  const { linkedTo } = receipt;
  return (
    <Page
      title="Receipt"
      shows={receipt}
      actions={<RoundButton icon={Trash2} label="Delete receipt" onPress={() => details.setConfirming(true)} />}
      footer={<Button label="Save" size="footer" loading={details.isSaving} onPress={details.save} />}
    >
      <DocumentView fileKeys={[receipt.fileKey]} height={PICTURE_HEIGHT} />
      {linkedTo && (
        <Card variant="rows">
          <Row
            icon={Paperclip}
            title={linkedTo.type === 'expense' ? 'Attached to an expense' : 'Attached to a purchase order'}
            note="Detach it there before you delete it."
            onPress={() => openRecord(linkedTo.type, linkedTo.id)}
          />
        </Card>
      )}
      {!linkedTo && !details.hasUnsavedWork && (
        <Card variant="rows">
          <Row
            icon={Wallet}
            title="File as an expense"
            note="With this receipt attached"
            onPress={() => router.push({ pathname: '/expense/edit', params: { receiptId: receipt.id } })}
          />
        </Card>
      )}
      <Card variant="form">
        <TextField control={control} name="merchant" label="Merchant" />
        <NumberField control={control} name="amount" label="Amount" />
        <PickField control={control} name="currency" label="Currency" options={currencies} />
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
    </Page>
  );
}
