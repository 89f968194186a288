import type { CardReceipt } from '@payables/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components';
import { Thumbnail } from '@/features/capture';
import { formatAmount, formatFullDate } from '@/format';
import { radius, space } from '@/theme';

export function ReceiptLine({ receipt, children }: { receipt: CardReceipt; children?: ReactNode }) {
  const { merchant, amount, currency, date, fileKey, ownerName } = receipt;
  const facts = [amount !== null && formatAmount(amount, currency ?? ''), date && formatFullDate(date), ownerName];
  return (
    <View style={styles.line}>
      <Thumbnail fileKey={fileKey} style={styles.picture} />
      <View style={styles.words}>
        <Copy variant="label">{merchant || 'Receipt'}</Copy>
        <Copy variant="caption" muted>
          {facts.filter(Boolean).join(' · ')}
        </Copy>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 48, height: 48, borderRadius: radius.sm },
  words: { flex: 1 },
});
