import type { PurchaseOrder } from '@payables/domain';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet, View } from 'react-native';
import { Card, Copy, Row, Section, Tap } from '@/components';
import { showFailure } from '@/data';
import { useShareAttachmentMutation } from '@/data/endpoints/orders';
import { useReceiptQuery } from '@/data/endpoints/receipts';
import { formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { size, space, usePalette } from '@/theme';

function Attachment({ id, order }: { id: string; order: PurchaseOrder }) {
  const palette = usePalette();
  const { data: receipt } = useReceiptQuery(id);
  const [share, { isLoading }] = useShareAttachmentMutation();
  const shared = order.sharedAttachmentIds.includes(id);
  const title = receipt?.merchant || 'Receipt';
  const Tick = shared ? SquareCheck : Square;
  const toggle = async () => {
    const { error } = await share({ id: order.id, receiptId: id, shared: !shared });
    if (error) showFailure(error);
  };
  return (
    <View>
      <Row
        icon={Paperclip}
        tone="neutral"
        title={title}
        note={receipt && formatFullDate(receipt.date ?? receipt.createdAt)}
        onPress={() => openRecord('receipt', id)}
      />
      <Tap
        role="checkbox"
        aria-checked={shared}
        aria-label={`Share with the vendor: ${title}`}
        disabled={isLoading}
        onPress={toggle}
        style={styles.tick}
      >
        <Tick size={22} color={shared ? palette.accent : palette.muted} />
        <Copy variant="small">Share with the vendor</Copy>
      </Tap>
    </View>
  );
}

export function Attachments({ order }: { order: PurchaseOrder }) {
  if (order.attachmentIds.length === 0) return null;
  return (
    <Section small title="Attachments">
      <Card variant="rows">
        {order.attachmentIds.map((id) => (
          <Attachment key={id} id={id} order={order} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
});
