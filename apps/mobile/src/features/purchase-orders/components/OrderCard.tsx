import type { Day, PurchaseOrder } from '@payables/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { RecordCard } from '@/components';
import { formatAmount } from '@/format';
import { openRecord } from '@/navigation';
import { pillsOf, statusLook, timingOf } from '../orderLook';

export function OrderCard({ order, today }: { order: PurchaseOrder; today: Day }) {
  const timing = timingOf(order, today);
  const isLate = timing.tone === 'bad';
  return (
    <RecordCard
      title={order.vendorName}
      note={`${order.number} · ${order.lines.map(({ desc }) => desc).join(', ')}`}
      pills={isLate ? [{ label: 'Late', tone: 'bad' }, ...pillsOf(order)] : pillsOf(order)}
      icon={ClipboardList}
      tone={isLate ? 'bad' : statusLook[order.status].tone}
      amount={formatAmount(order.total, order.currency)}
      date={timing.text}
      dateTone={timing.tone}
      onPress={() => openRecord('purchase_order', order.id)}
    />
  );
}
