import { isOpenOrder, type PurchaseOrder } from '@payables/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button, Card, Loaded, Notice, Page, Pair, RecordHead, RoundButton } from '@/components';
import {
  ActivitySection,
  ApprovalActions,
  ApprovalTrail,
  hasApprovalActions,
  ApprovalNotices,
} from '@/features/approvals';
import { formatAmount, formatDate } from '@/format';
import { Attachments } from '../components/Attachments';
import { Deliveries } from '../components/Deliveries';
import { OrderEndings } from '../components/OrderEndings';
import { OrderInvoices } from '../components/OrderInvoices';
import { OrderLines } from '../components/OrderLines';
import { Sending } from '../components/Sending';
import { useOrder, type OrderPage } from '../hooks/useOrder';
import { awaitsGoods, pillsOf, statusLook, timingOf, wasApproved } from '../orderLook';

function nextStep(order: PurchaseOrder, page: OrderPage) {
  if (hasApprovalActions(order)) return <ApprovalActions kind="purchase_order" item={order} />;
  if (page.may('receive') && awaitsGoods(order)) return <Button label="Receive goods" onPress={page.receive} />;
  return page.readyToClose && <Button label="Close PO" onPress={() => page.setAsking('close')} />;
}

export function OrderScreen() {
  const page = useOrder();
  const order = page.query.data;
  const editLabel = order && isOpenOrder(order.status) ? 'Revise' : 'Edit';
  return (
    <Page
      title={order?.number ?? 'Purchase order'}
      onRefresh={page.query.refetch}
      actions={page.may('edit') && <RoundButton icon={Pencil} label={editLabel} onPress={page.edit} />}
      footer={order && nextStep(order, page)}
    >
      <Loaded query={page.query}>{(loaded) => <OrderView order={loaded} page={page} />}</Loaded>
    </Page>
  );
}

function OrderView({ order, page }: { order: PurchaseOrder; page: OrderPage }) {
  const { baseCurrency, today } = page.company;
  const timing = timingOf(order, today);
  const rate = order.currency !== baseCurrency && order.fxRate;
  return (
    <>
      <RecordHead
        icon={ClipboardList}
        tone={statusLook[order.status].tone}
        amount={formatAmount(order.total, order.currency)}
        note={order.vendorName}
        pills={timing.tone ? [...pillsOf(order), { label: timing.text, tone: timing.tone }] : pillsOf(order)}
      />
      <ApprovalNotices item={order} />
      {page.readyToClose && (
        <Notice tone="good" message="Everything is received and billed, so this PO can be closed." />
      )}
      <Sending order={order} />
      <Card>
        <Pair label="Raised" value={formatDate(order.createdAt)} />
        <Pair label="Delivery date" value={formatDate(order.deliveryDate)} />
        {!!rate && <Pair label="Exchange rate" value={`1 ${order.currency} = ${rate} ${baseCurrency}`} />}
      </Card>
      <OrderLines order={order} showBilled={page.seesBooks} />
      {wasApproved(order) && <Deliveries order={order} />}
      {page.may('receive') && !awaitsGoods(order) && (
        <Button label="Return goods" variant="outlined" onPress={page.receive} />
      )}
      {page.seesBooks && (
        <>
          <OrderInvoices poId={order.id} />
          <Attachments receiptIds={order.attachmentIds} />
          <ApprovalTrail kind="purchase_order" item={order} />
          <ActivitySection kind="purchase_order" item={order} />
          <OrderEndings page={page} />
        </>
      )}
    </>
  );
}
