import type { PurchaseOrder } from '@payables/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { Card, Copy, Pair, Row } from '@/components';
import { formatFullDate } from '@/format';
import type { OrderPage } from '../hooks/useOrder';

export function Particulars({ order, page }: { order: PurchaseOrder; page: OrderPage }) {
  const { baseCurrency } = page.company;
  const rate = order.currency !== baseCurrency && order.fxRate;
  return (
    <>
      <Card>
        <Pair label="Raised" value={formatFullDate(order.createdAt)} />
        <Pair label="Delivery date" value={formatFullDate(order.deliveryDate)} />
        <Pair label="Deliver to" value={order.deliveryAddress} />
        {!!rate && <Pair label="Exchange rate" value={`1 ${order.currency} = ${rate} ${baseCurrency}`} />}
        {!!order.vendorNote && (
          <Copy selectable>
            <Copy muted>{'Note to the vendor\n'}</Copy>
            {order.vendorNote}
          </Copy>
        )}
      </Card>
      {page.seesBooks && (
        <Card variant="rows">
          <Row icon={FileText} tone="neutral" title="Share the PDF" onPress={page.sharePdf} />
          <Row icon={Repeat} tone="neutral" title="Order again" onPress={page.orderAgain} />
        </Card>
      )}
    </>
  );
}
