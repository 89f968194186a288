import type { Receipt } from '@payables/domain';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { StyleSheet, View } from 'react-native';

import { Card, Copy, Pill } from '@/components';
import type { OutboxItem } from '@/data';
import { Thumbnail } from '@/features/capture';
import { openOutbox, PendingPill } from '@/features/outbox';
import { formatAmount, formatDay } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';

export function ReceiptTile({ receipt, queued }: { receipt: Receipt; queued?: OutboxItem }) {
  const { id, fileKey, merchant, amount, currency, date, createdAt, linkedTo } = receipt;
  return (
    <Card onPress={queued ? openOutbox : () => openRecord('receipt', id)} style={styles.tile}>
      <Thumbnail fileKey={fileKey} style={styles.picture} />
      <View style={styles.words}>
        <Copy variant="strong" numberOfLines={1}>
          {merchant || 'Receipt'}
        </Copy>
        <Copy variant="small" muted numberOfLines={1}>
          {amount !== null && `${formatAmount(amount, currency ?? '')} · `}
          {formatDay(date ?? createdAt)}
        </Copy>
        {queued ? (
          <PendingPill item={queued} />
        ) : linkedTo ? (
          <Pill label="Attached" tone="good" icon={Paperclip} />
        ) : (
          <Pill label="Unassigned" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { margin: space.md / 2, padding: 0, gap: 0, overflow: 'hidden' },
  picture: { aspectRatio: 1 },
  words: { gap: space.xs, padding: space.md },
});
