import type { Receipt } from '@payables/domain';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Copy, Disc, Tap } from '@/components';
import type { OutboxItem } from '@/data';
import { Thumbnail } from '@/features/capture';
import { PendingPill } from '@/features/outbox';
import { formatAmount, formatDay } from '@/format';
import { radius, space, usePalette } from '@/theme';

interface Props {
  receipt: Receipt;
  queued?: OutboxItem;
  chosen: boolean;
  onPress: () => void;
}

export function ReceiptChoice({ receipt, queued, chosen, onPress }: Props) {
  const palette = usePalette();
  const { fileKey, merchant, amount, currency, date, createdAt } = receipt;
  return (
    <Tap role="checkbox" aria-checked={chosen} onPress={onPress} style={styles.receipt}>
      <Thumbnail
        fileKey={fileKey}
        style={[styles.picture, { borderColor: chosen ? palette.accent : palette.hairline }]}
      />
      {chosen && (
        <View style={styles.tick}>
          <Disc icon={Check} size={28} />
        </View>
      )}
      <Copy variant="captionStrong" numberOfLines={1}>
        {merchant || 'Receipt'}
      </Copy>
      {queued ? (
        <PendingPill item={queued} />
      ) : (
        <Copy variant="caption" muted>
          {amount === null ? formatDay(date ?? createdAt) : formatAmount(amount, currency ?? '')}
        </Copy>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  receipt: { width: 104, alignSelf: 'flex-start' },
  picture: { height: 104, marginBottom: space.xs, borderRadius: radius.lg, borderWidth: 2 },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
});
