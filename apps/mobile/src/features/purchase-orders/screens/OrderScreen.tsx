import { isOpenOrder, type PurchaseOrder } from '@payables/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button, Loaded, Notice, PageFrame, RecordHead, RoundButton } from '@/components';
import {
  ActivitySection,
  ApprovalActions,
  ApprovalTrail,
  hasApprovalActions,
  ApprovalNotices,
} from '@/features/approvals';
import { formatAmount } from '@/format';
import { Attachments } from '../components/Attachments';
import { Changes } from '../components/Changes';
import { Deliveries } from '../components/Deliveries';
import { OrderEndings } from '../components/OrderEndings';
import { OrderInvoices } from '../components/OrderInvoices';
import { OrderLines } from '../components/OrderLines';
import { OrderTimeline } from '../components/OrderTimeline';
import { Particulars } from '../components/Particulars';
import { SendButton, Sending } from '../components/Sending';
import { VendorAnswer } from '../components/VendorAnswer';
import { useOrder, type OrderPage } from '../hooks/useOrder';
import { awaitsGoods, awaitsSending, pillsOf, statusLook, timingOf, wasApproved } from '../orderLook';

/** The one thing that the footer offers. */
function nextStep(order: PurchaseOrder, page: OrderPage) {
  if (hasApprovalActions(order)) return 'approval';
  if (awaitsSending(order)) return 'send';
  if (page.may('receive') && awaitsGoods(order)) return 'receive';
  return page.readyToClose ? 'close' : undefined;
}

function footerOf(order: PurchaseOrder, page: OrderPage) {
  const step = nextStep(order, page);
  const actions = {
    approval: <ApprovalActions kind="purchase_order" item={order} />,
    send: <SendButton order={order} />,
    receive: <Button label="Receive goods" onPress={page.receive} />,
    close: <Button label="Close PO" onPress={() => page.setAsking('close')} />,
  };
  return step && actions[step];
}

export function OrderScreen() {
  const page = useOrder();
  const order = page.query.data;
  const editLabel = order && isOpenOrder(order.status) ? 'Revise' : 'Edit';
  return (
    <PageFrame
      title={order?.number ?? 'Purchase order'}
      onRefresh={page.query.refetch}
      actions={page.may('edit') && <RoundButton icon={Pencil} label={editLabel} onPress={page.edit} />}
      footer={order && footerOf(order, page)}
    >
      <Loaded query={page.query}>{(loaded) => <OrderView order={loaded} page={page} />}</Loaded>
    </PageFrame>
  );
}

function OrderView({ order, page }: { order: PurchaseOrder; page: OrderPage }) {
  const timing = timingOf(order, page.company.today);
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
      {order.status === 'pending' && <ApprovalTrail kind="purchase_order" item={order} />}
      <VendorAnswer order={order} />
      <Changes order={order} />
      <Sending order={order} />
      <OrderLines order={order} showBilled={page.seesBooks} />
      <Particulars order={order} page={page} />
      {wasApproved(order) && <Deliveries order={order} />}
      {page.may('receive') && nextStep(order, page) !== 'receive' && (
        <Button
          label={awaitsGoods(order) ? 'Receive goods' : 'Return goods'}
          variant="outlined"
          onPress={page.receive}
        />
      )}
      {page.seesBooks && (
        <>
          <OrderInvoices poId={order.id} />
          <Attachments order={order} />
          <OrderTimeline poId={order.id} />
          <ActivitySection kind="purchase_order" item={order} />
          <OrderEndings page={page} />
        </>
      )}
    </>
  );
}
