import { StyleSheet, View } from 'react-native';
import { Copy, Pill, Tap } from '@/components';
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
  return (
    <Tap onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Copy variant="label" style={styles.name}>
          {bill.vendorName}
        </Copy>
        <Copy variant="smallStrong">{money(payment?.cash ?? bill.amount)}</Copy>
      </View>
      <Copy variant="caption" muted>
        {bill.number} · due {formatDay(bill.dueDate)}
        {!payment && bill.discount && ` · save ${money(bill.discount.amount)} by ${formatDay(bill.discount.until)}`}
      </Copy>
      {payment && (
        <View style={styles.pills}>
          <Pill tone="info" label={`Pay ${formatDay(payment.payDate)}`} />
          {payment.won > 0 && <Pill tone="good" label={`Saves ${money(payment.won)}`} />}
          {payment.lost > 0 && <Pill tone="waiting" label={`Loses ${money(payment.lost)}`} />}
          {payment.daysLate > 0 && <Pill tone="bad" label={`${formatCount(payment.daysLate, 'day')} late`} />}
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  name: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
