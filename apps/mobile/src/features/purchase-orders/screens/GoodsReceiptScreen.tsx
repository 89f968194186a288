import { type PurchaseOrder } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import PackageX from 'lucide-react-native/icons/package-x';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Copy,
  Empty,
  LeaveGuard,
  Notice,
  NumberField,
  PageFrame,
  Pair,
  Segments,
  TextField,
} from '@/components';
import { PhotoField } from '@/features/capture';
import { formatQty } from '@/format';
import { replaceWithRecord } from '@/navigation';
import { space } from '@/theme';
import { WithOrder } from '../components/WithOrder';
import type { Direction } from '../goodsForm';
import { useGoodsReceipt } from '../hooks/useGoodsReceipt';

const TITLE = 'Goods receipt';
const directions = [
  { value: 'receive', label: 'Delivery' },
  { value: 'return', label: 'Return' },
] as const;

export function GoodsReceiptScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithOrder id={id} title={TITLE}>
      {(order) =>
        order.actions.includes('receive') ? (
          <GoodsReceiptForm order={{ ...order, lines: order.linesInForce ?? order.lines }} />
        ) : (
          <NotOpen order={order} />
        )
      }
    </WithOrder>
  );
}

function NotOpen({ order }: { order: PurchaseOrder }) {
  return (
    <PageFrame title={TITLE} nav="close">
      <Empty
        icon={PackageX}
        title={`${order.number} is not open`}
        message="Goods can be received once a PO is approved, and until it is closed or cancelled."
        action={{ label: 'Open the PO', onPress: () => replaceWithRecord('purchase_order', order.id) }}
      />
    </PageFrame>
  );
}

function GoodsReceiptForm({ order }: { order: PurchaseOrder }) {
  const { control, isReturn, ...form } = useGoodsReceipt(order);
  const saveLabel = isReturn ? 'Record return' : 'Record delivery';
  return (
    <PageFrame
      title={TITLE}
      nav="close"
      footer={<Button label={saveLabel} size="footer" loading={form.saving} onPress={form.save} />}
    >
      <View>
        <Copy variant="heading" center>
          {order.vendorName}
        </Copy>
        <Copy variant="small" muted center>
          {`${order.number} · ${isReturn ? 'Enter what goes back, or was counted by mistake' : 'Enter what arrived'}`}
        </Copy>
      </View>
      {form.hasUnsent && (
        <Notice
          tone="waiting"
          message="You recorded goods for this PO that have not gone up yet. The quantities here leave them out."
        />
      )}
      {form.canTurn && (
        <Segments<Direction> label="Direction" options={directions} value={form.direction} onChange={form.turn} />
      )}
      {!isReturn && (
        <View style={styles.across}>
          <Button
            label="Receive all"
            icon={CheckCheck}
            variant="outlined"
            disabled={form.saving}
            onPress={form.receiveAll}
            style={styles.share}
          />
          {form.lines.filter(({ movable }) => movable > 0).length > 1 && (
            <Button label="Fill in all" variant="outlined" onPress={form.fillAll} style={styles.share} />
          )}
        </View>
      )}
      <Card variant="form">
        {form.lines.map(({ key, index, line, movable }) =>
          movable > 0 ? (
            <NumberField
              key={key}
              control={control}
              name={`lines.${index}.qty`}
              label={line.desc}
              placeholder="0"
              hint={
                isReturn
                  ? `${formatQty(movable)} received so far`
                  : `${formatQty(movable)} of ${formatQty(line.qty)} still to come`
              }
            />
          ) : (
            <Pair
              key={key}
              label={line.desc}
              value={isReturn ? 'None received' : `All ${formatQty(line.qty)} received`}
            />
          ),
        )}
      </Card>
      <Card variant="form">
        <TextField control={control} name="reason" label={isReturn ? 'Reason' : 'Note (optional)'} multiline />
        <PhotoField
          queued
          control={control}
          name="photoId"
          label="Photo (optional)"
          hint="The delivery note, or any damage."
        />
      </Card>
      <LeaveGuard when={form.unsaved} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1 },
});
