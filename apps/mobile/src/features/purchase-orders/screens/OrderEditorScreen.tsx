import { type OrderBody, type PurchaseOrder } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Copy,
  DateField,
  DraftButtons,
  LeaveGuard,
  Notice,
  NumberField,
  PageFrame,
  PickField,
  TextField,
  TotalBar,
} from '@/components';
import { currencyChoices } from '@/format';
import { ReceiptStrip } from '@/features/receipts';
import { VendorField } from '@/features/vendors';
import { space } from '@/theme';
import { OrderLineFields } from '../components/OrderLineFields';
import { Suggestions } from '../components/Suggestions';
import { WithOrder } from '../components/WithOrder';
import { useOrderEditor } from '../hooks/useOrderEditor';
import { runningTotal } from '../orderForm';

export function OrderEditorScreen() {
  const { id, again } = useLocalSearchParams<{ id?: string; again?: string }>();
  const source = id ?? again;
  if (!source) return <OrderEditor />;
  return (
    <WithOrder id={source} title={id ? 'Edit PO' : 'New PO'}>
      {(order) => (id ? <OrderEditor order={order} /> : <OrderEditor repeated={order} />)}
    </WithOrder>
  );
}

// Watches the lines by itself, so that typing a price does not redraw the whole form.
function RunningTotal({ control, currency }: { control: Control<OrderBody>; currency: string }) {
  const lines = useWatch({ control, name: 'lines' });
  return <TotalBar currency={currency} amount={runningTotal(lines, currency)} />;
}

function OrderEditor({ order, repeated }: { order?: PurchaseOrder; repeated?: PurchaseOrder }) {
  const { control, currency, isRevision, running, ...editor } = useOrderEditor(order, repeated);
  const footer = (
    <>
      <RunningTotal control={control} currency={currency} />
      <DraftButtons submitLabel="Submit PO" running={running} onSaveDraft={editor.saveDraft} onSubmit={editor.submit} />
    </>
  );
  return (
    <PageFrame title={editor.title} nav="close" footer={footer}>
      {isRevision && (
        <Notice
          title="A revision needs approval again"
          message="Saving it ends the vendor’s link. Until it is approved, deliveries and invoices count against the last approved lines."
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
            options={currencyChoices}
            disabled={isRevision}
            onPicked={(picked) => picked !== currency && editor.forgetRate()}
            style={styles.narrow}
          />
        </View>
        {!!editor.rateHint && (
          <NumberField
            control={control}
            name="fxRate"
            label="Exchange rate"
            editable={!isRevision}
            hint={editor.rateHint}
          />
        )}
      </Card>
      {editor.lines.map(({ key, ...line }) => (
        <OrderLineFields key={key} control={control} currency={currency} {...line} />
      ))}
      <Suggestions control={control} onPick={editor.addBought} />
      <Button label="Add line" icon={Plus} variant="outlined" onPress={editor.addLine} />
      <Card variant="form">
        <TextField control={control} name="deliveryAddress" label="Delivery address (optional)" multiline />
        <TextField control={control} name="vendorNote" label="Note to the vendor (optional)" multiline />
      </Card>
      <ReceiptStrip title="Attachments" chosenIds={editor.attachmentIds} onToggle={editor.toggleAttachment} />
      {editor.attachmentIds.length > 0 && (
        <Copy variant="small" muted>
          Attachments stay private until you tick “Share with the vendor” on the saved PO.
        </Copy>
      )}
      <LeaveGuard when={editor.unsaved} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
