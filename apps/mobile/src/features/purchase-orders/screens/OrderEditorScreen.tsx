import { CURRENCIES, type OrderBody, type PurchaseOrder } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  DateField,
  DraftButtons,
  LeaveGuard,
  Notice,
  NumberField,
  Page,
  PickField,
  TotalBar,
} from '@/components';
import { ReceiptStrip } from '@/features/receipts';
import { VendorField } from '@/features/vendors';
import { space } from '@/theme';
import { OrderLineFields } from '../components/OrderLineFields';
import { WithOrder } from '../components/WithOrder';
import { useOrderEditor } from '../hooks/useOrderEditor';
import { runningTotal } from '../orderForm';

const currencies = CURRENCIES.map((code) => ({ value: code, label: code }));

export function OrderEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <OrderEditor />;
  return (
    <WithOrder id={id} title="Edit PO">
      {(order) => <OrderEditor order={order} />}
    </WithOrder>
  );
}

// Watches the lines by itself, so that typing a price does not redraw the whole form.
function RunningTotal({ control, currency }: { control: Control<OrderBody>; currency: string }) {
  const lines = useWatch({ control, name: 'lines' });
  return <TotalBar currency={currency} amount={runningTotal(lines, currency)} />;
}

function OrderEditor({ order }: { order?: PurchaseOrder }) {
  const { control, currency, isRevision, running, ...editor } = useOrderEditor(order);
  const footer = (
    <>
      <RunningTotal control={control} currency={currency} />
      <DraftButtons submitLabel="Submit PO" running={running} onSaveDraft={editor.saveDraft} onSubmit={editor.submit} />
    </>
  );
  return (
    <Page title={editor.title} nav="close" footer={footer}>
      {isRevision && (
        <Notice
          title="A revision needs approval again"
          message="Until then no goods can be received, and invoices match against the lines that were last approved."
        />
      )}
      <Card variant="form">
        <VendorField
          control={control}
          name="vendorId"
          currency={currency}
          disabled={isRevision}
          onPicked={editor.adoptCurrency}
        />
        <View style={styles.across}>
          <DateField control={control} name="deliveryDate" label="Delivery date" style={styles.wide} />
          <PickField
            control={control}
            name="currency"
            label="Currency"
            options={currencies}
            disabled={isRevision}
            onPicked={(picked) => picked !== currency && editor.forgetRate()}
            style={styles.narrow}
          />
        </View>
        {!!editor.rateHint && (
          <NumberField control={control} name="fxRate" label="Exchange rate" hint={editor.rateHint} />
        )}
      </Card>
      {editor.lines.map(({ key, ...line }) => (
        <OrderLineFields key={key} control={control} currency={currency} {...line} />
      ))}
      <Button label="Add line" icon={Plus} variant="outlined" onPress={editor.addLine} />
      <ReceiptStrip recordId={editor.orderId} chosenIds={editor.attachmentIds} onToggle={editor.toggleAttachment} />
      <LeaveGuard when={editor.unsaved} />
    </Page>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
