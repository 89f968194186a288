import { linesTotal, toAmount, type InvoiceLine, type MatchException } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components';
import { formatAmount, formatPrice, formatQty } from '@/format';
import { radius, space, usePalette } from '@/theme';

/** One billed line, beside what was ordered and received. */
export function LineMatchRow({ line, currency }: { line: InvoiceLine; currency: string }) {
  const palette = usePalette();
  const { po, reasons } = line.match;
  const fails = (check: MatchException['code']) => reasons.some(({ code }) => code === check);
  const price = (figure: number) => formatPrice(figure, currency);
  const notes = [
    `${formatQty(line.qty)} × ${price(line.unitPrice)}`,
    line.accountCode && `Account ${line.accountCode}`,
    po && po.desc !== line.desc && `Ordered as “${po.desc}”`,
  ];
  return (
    <View style={styles.row}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Copy variant="label">{line.desc || 'No description'}</Copy>
          <Copy variant="caption" muted>
            {notes.filter(Boolean).join(' · ')}
          </Copy>
          {fails('not_on_po') && (
            <Copy variant="captionStrong" tone="bad">
              Linked to no PO line
            </Copy>
          )}
        </View>
        <Copy variant="strong">{formatAmount(toAmount(linesTotal([line], currency), currency), currency)}</Copy>
      </View>
      {po && (
        <View style={[styles.table, { backgroundColor: palette.inset }]}>
          <View style={styles.figures}>
            <Figure label="Ordered" value={formatQty(po.orderedQty)} />
            <Figure label="Received" value={formatQty(po.receivedQty)} wrong={fails('quantity')} />
            <Figure label="Billed before" value={formatQty(po.billedBeforeQty)} />
            <Figure label="Billed now" value={formatQty(line.qty)} wrong={fails('quantity')} />
          </View>
          <View style={[styles.rule, { backgroundColor: palette.border }]} />
          <View style={styles.figures}>
            <Figure label="PO price" value={price(po.unitPrice)} />
            <Figure label="Billed price" value={price(line.unitPrice)} wrong={fails('price')} />
            <Figure
              label="Difference"
              value={
                po.priceDifference === 0 ? 'None' : `${po.priceDifference > 0 ? '+' : ''}${price(po.priceDifference)}`
              }
              wrong={fails('price')}
            />
          </View>
        </View>
      )}
    </View>
  );
}

function Figure({ label, value, wrong }: { label: string; value: string; wrong?: boolean }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Copy variant="caption" muted>
        {label}
      </Copy>
      <Copy variant="smallStrong" tone={wrong ? 'bad' : undefined}>
        {value}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, padding: space.lg },
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  table: { gap: space.sm, padding: space.sm, borderRadius: radius.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  rule: { height: StyleSheet.hairlineWidth, opacity: 0.4 },
});
