import type { Payable, Reason } from '@payables/domain';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Copy, Notice, RoundButton, Tap } from '@/components';
import { formatAmount, formatDay } from '@/format';
import { openRecord } from '@/navigation';
import { size, space, usePalette } from '@/theme';
import type { PayeeRows } from '../hooks/useScheduler';
import { openDiscount } from '../runPlan';

interface Handlers {
  today: string;
  onToggle: (id: string) => void;
  onEditAmount: (row: PayeeRows[number]) => void;
}

function fixFor({ code }: Reason, { id, sourceType, payeeType, payeeId }: Payable) {
  if (code === 'currency_mismatch') return { label: 'Open accounts', onPress: () => router.push('/source-accounts') };
  if (code === 'no_bank_details' || code === 'bank_change_pending') {
    return {
      label: 'Open bank details',
      onPress: () => openRecord(payeeType === 'vendor' ? 'vendor' : 'staff_bank', payeeId),
    };
  }
  return { label: `Open ${sourceType}`, onPress: () => openRecord(sourceType, id) };
}

export function PayeeGroup({ rows, ...handlers }: Handlers & { rows: PayeeRows }) {
  const { payeeName, payeeAccount } = rows[0].payable;
  // An obstacle that stops several of a payee's invoices is told once.
  const obstacles = new Map(
    rows.flatMap(({ obstacle, payable }) => (obstacle ? [[obstacle.message, fixFor(obstacle, payable)] as const] : [])),
  );
  return (
    <Card>
      <View style={styles.line}>
        <Copy role="heading" variant="strong" style={styles.fill}>
          {payeeName}
        </Copy>
        <Copy variant="caption" muted>
          {payeeAccount}
        </Copy>
      </View>
      {rows.map((row) => (
        <PayableLine key={row.payable.id} row={row} {...handlers} />
      ))}
      {[...obstacles].map(([message, fix]) => (
        <Notice key={message} tone="waiting" message={message}>
          <Button {...fix} variant="outlined" size="small" />
        </Notice>
      ))}
    </Card>
  );
}

function PayableLine({ row, today, onToggle, onEditAmount }: Handlers & { row: PayeeRows[number] }) {
  const palette = usePalette();
  const { payable, obstacle, isTicked, isPart, amount, saving } = row;
  const { id, label, dueDate, currency, available } = payable;
  const discount = openDiscount(payable, today);
  const Mark = obstacle ? Lock : isTicked ? CircleCheck : Circle;
  return (
    <View style={styles.line}>
      <Tap
        role="checkbox"
        aria-checked={isTicked}
        disabled={!!obstacle}
        onPress={() => onToggle(id)}
        style={[styles.line, styles.fill, styles.target]}
      >
        <Mark size={24} color={isTicked ? palette.accent : palette.muted} />
        <View style={styles.fill}>
          <Copy variant="label">{label}</Copy>
          <Copy variant="caption" muted tone={dueDate < today ? 'bad' : undefined}>
            {dueDate < today ? 'Overdue since' : 'Due'} {formatDay(dueDate)}
          </Copy>
          {discount && (
            <Copy variant="caption" tone={saving ? 'good' : 'waiting'}>
              {saving ? 'Saves' : 'Could save'} {formatAmount(discount.amount, currency)} by {formatDay(discount.until)}
            </Copy>
          )}
        </View>
        <View style={styles.figures}>
          <Copy variant="smallStrong">{formatAmount(amount, currency)}</Copy>
          {(isPart || saving > 0) && (
            <Copy variant="caption" muted>
              of {formatAmount(available, currency)}
            </Copy>
          )}
        </View>
      </Tap>
      {isTicked && <RoundButton bare icon={Pencil} label={`Pay part of ${label}`} onPress={() => onEditAmount(row)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  target: { minHeight: size.target },
  figures: { alignItems: 'flex-end' },
});
