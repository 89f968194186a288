import { StyleSheet, View } from 'react-native';
import { formatAmount } from '@/format';
import { radius, space, usePalette } from '@/theme';
import { Copy } from './Copy';

const LONG_FIGURE = '$999,999.99'.length;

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
      <Copy
        variant={total.length > LONG_FIGURE ? 'heading' : 'display'}
        maxFontSizeMultiplier={1.3}
        style={styles.total}
      >
        {total}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: 60,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
  total: { flexGrow: 1, textAlign: 'right' },
});
