import { StyleSheet, View } from 'react-native';
import { formatAmount } from '@/format';
import { radius, space, usePalette } from '@/theme';
import { Copy } from './Copy';

export function TotalBar({ currency, amount, label }: { currency: string; amount: number; label?: string }) {
  const total = formatAmount(Number.isFinite(amount) ? amount : 0, currency);
  return (
    <View
      accessible
      aria-label={`${label ?? 'Total'} ${total}`}
      style={[styles.strip, { backgroundColor: usePalette().inset }]}
    >
      <Copy variant="heading" muted>
        {label ?? currency}
      </Copy>
      <Copy variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.total}>
        {total}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.xl,
    borderRadius: radius.xl,
  },
  total: { flex: 1, textAlign: 'right' },
});
