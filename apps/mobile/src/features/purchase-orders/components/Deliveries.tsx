import type { GoodsReceipt, PurchaseOrder } from '@payables/domain';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button, Card, Loaded, Pair, Row, Section, Sheet } from '@/components';
import { itemsOf } from '@/data';
import { useGoodsReceiptsInfiniteQuery } from '@/data/endpoints/orders';
import { DocumentView } from '@/features/capture';
import { usePendingCards } from '@/features/outbox';
import { formatFullDate, formatDateTime, formatQty } from '@/format';

const isReturn = ({ lines }: GoodsReceipt) => lines.some(({ qty }) => qty < 0);

const goodsOf = (entry: GoodsReceipt, order: PurchaseOrder) =>
  entry.lines.map(({ poLineId, qty }) => ({
    qty,
    desc: order.lines.find(({ id }) => id === poLineId)?.desc ?? 'A line since removed',
  }));

export function Deliveries({ order }: { order: PurchaseOrder }) {
  const query = useGoodsReceiptsInfiniteQuery({ poId: order.id });
  const [opened, setOpened] = useState<GoodsReceipt>();
  const entries = itemsOf(query.data);
  const pending = usePendingCards(['goodsReceipt'], ({ body }) => 'poId' in body && body.poId === order.id);
  if (entries.length === 0 && pending.length === 0 && !query.error) return null;
  return (
    <Section small title="Deliveries">
      {pending}
      <Loaded query={query}>
        {() =>
          entries.length > 0 && (
            <Card variant="rows">
              {entries.map((entry) => (
                <Row
                  key={entry.id}
                  icon={isReturn(entry) ? Undo2 : PackageCheck}
                  tone={isReturn(entry) ? 'waiting' : 'good'}
                  title={`${isReturn(entry) ? 'Returned' : 'Received'} ${formatFullDate(entry.receivedAt)}`}
                  note={goodsOf(entry, order)
                    .map(({ qty, desc }) => `${formatQty(Math.abs(qty))} × ${desc}`)
                    .join(', ')}
                  onPress={() => setOpened(entry)}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
      {query.hasNextPage && <Button label="Show earlier deliveries" variant="text" onPress={query.fetchNextPage} />}
      {opened && (
        <Sheet visible title={isReturn(opened) ? 'Return' : 'Delivery'} onClose={() => setOpened(undefined)}>
          <Card>
            {goodsOf(opened, order).map(({ qty, desc }, position) => (
              <Pair key={position} label={desc} value={formatQty(qty)} />
            ))}
          </Card>
          <Card>
            <Pair label="Recorded by" value={opened.receiver.name} />
            <Pair label="When" value={formatDateTime(opened.receivedAt)} />
            <Pair label={isReturn(opened) ? 'Reason' : 'Note'} value={opened.reason} />
          </Card>
          {!!opened.photoId && <DocumentView fileKeys={[opened.photoId]} />}
        </Sheet>
      )}
    </Section>
  );
}
