import { hasActivity, type PurchaseOrder } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Copy, Section, useFirstFew } from '@/components';
import { formatAmount, formatPrice, formatQty } from '@/format';
import { radius, space, usePalette, type Tone } from '@/theme';
import { runningTotal } from '../orderForm';

function Progress({ label, qty, of, tone }: { label: string; qty: number; of: number; tone: Tone }) {
  const palette = usePalette();
  const fill = { width: `${Math.min(qty / of, 1) * 100}%`, backgroundColor: palette.tones[tone].fill } as const;
  return (
    <View style={styles.progress}>
      <Copy variant="captionStrong" muted tone={tone === 'bad' ? tone : undefined}>
        {`${formatQty(qty)} of ${formatQty(of)} ${label}`}
      </Copy>
      <View style={[styles.track, { backgroundColor: palette.inset }]}>
        <View style={[styles.bar, fill]} />
      </View>
    </View>
  );
}

function Line({
  line,
  order,
  showBilled,
}: {
  line: PurchaseOrder['lines'][number];
  order: PurchaseOrder;
  showBilled: boolean;
}) {
  const { desc, qty, unitPrice, accountCode, receivedQty, billedQty, paidQty } = line;
  return (
    <View style={styles.line}>
      <View style={styles.across}>
        <View style={styles.words}>
          <Copy variant="label">{desc}</Copy>
          <Copy variant="small" muted>
            {`${formatQty(qty)} × ${formatPrice(unitPrice, order.currency)}${accountCode ? ` · Account ${accountCode}` : ''}`}
          </Copy>
        </View>
        <Copy variant="strong">{formatAmount(runningTotal([line], order.currency), order.currency)}</Copy>
      </View>
      {order.lines.some(hasActivity) && (
        <View style={styles.across}>
          <Progress label="received" qty={receivedQty} of={qty} tone="good" />
          {showBilled && (
            <>
              <Progress label="billed" qty={billedQty} of={qty} tone={billedQty > receivedQty ? 'bad' : 'info'} />
              <Progress label="paid" qty={paidQty} of={qty} tone="good" />
            </>
          )}
        </View>
      )}
    </View>
  );
}

export function OrderLines({ order, showBilled }: { order: PurchaseOrder; showBilled: boolean }) {
  const [shown, showMore] = useFirstFew(order.lines, 10, 'lines');
  const isBilled = order.lines.some(({ billedQty }) => billedQty > 0);
  return (
    <Section small title="Lines">
      <Card variant="rows">
        {shown.map((line) => (
          <Line key={line.id} line={line} order={order} showBilled={showBilled && isBilled} />
        ))}
        {showMore}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.md, padding: space.lg },
  across: { flexDirection: 'row', gap: space.lg },
  words: { flex: 1 },
  progress: { flex: 1, justifyContent: 'space-between', gap: space.xs },
  track: { height: space.sm, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { flex: 1, borderRadius: radius.pill },
});
