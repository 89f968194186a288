import { StyleSheet, View } from 'react-native';
import { Card, Copy, Pill, type PillProps } from '@/components';
import { formatAmount, formatCount, formatDay } from '@/format';
import { space } from '@/theme';
import type { Plan } from '../hooks/usePlan';

export function BillRow({
  bill,
  payment,
  currency,
  onPress,
}: Plan['rows'][number] & { currency: string; onPress: () => void }) {
  const money = (amount: number) => formatAmount(amount, currency);
  const pills: PillProps[] = [];
  if (!payment && bill.discount)
    pills.push({ tone: 'good', label: `Save ${money(bill.discount.amount)} by ${formatDay(bill.discount.until)}` });
  if (payment?.won) pills.push({ tone: 'good', label: `Saves ${money(payment.won)}` });
  if (payment?.lost) pills.push({ tone: 'waiting', label: `Loses ${money(payment.lost)}` });
  if (payment?.daysLate) pills.push({ tone: 'bad', label: `${formatCount(payment.daysLate, 'day')} late` });
  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Copy variant="label" style={styles.name}>
          {bill.vendorName}
        </Copy>
        <Copy variant="smallStrong">{money(payment?.cash ?? bill.amount)}</Copy>
      </View>
      <View style={styles.line}>
        <Copy variant="caption" muted style={styles.name}>
          {bill.number} · due {formatDay(bill.dueDate)}
        </Copy>
        {payment && (
          <Copy variant="captionStrong" tone="info">
            Pay {formatDay(payment.payDate)}
          </Copy>
        )}
      </View>
      {pills.length > 0 && (
        <View style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
