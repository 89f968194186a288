import type { Dashboard, Horizon } from '@payables/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { formatAmount, formatCount } from '@/format';
import { radius, size, space, usePalette } from '@/theme';
import { DUE_PARTS } from '../dueParts';
import type { OpenList } from '../hooks/usePayablesHome';

const HERO_SIZE = 72;
/** A digit's width as a share of the font size. The browser cannot shrink text to fit by itself. */
const DIGIT_WIDTH = 0.58;

export function DueHero({ figures, horizon, onOpen }: { figures: Dashboard; horizon: Horizon; onOpen: OpenList }) {
  const palette = usePalette();
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const { due, dueByStatus, currency } = figures;
  const title = `Due in ${horizon} days`;
  const amount = formatAmount(due.amount, currency);
  const fontSize = Math.min(HERO_SIZE, Math.floor(room / (amount.length * DIGIT_WIDTH)));
  const parts = DUE_PARTS.map((part) => ({ ...part, tile: dueByStatus[part.key] })).filter(
    ({ tile }) => tile.amount > 0,
  );
  return (
    <View>
      <Tap onPress={() => onOpen(title, due)}>
        <Copy variant="overline" muted>
          {title}
        </Copy>
        <Copy
          variant="hero"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {amount}
        </Copy>
        <Copy variant="small" muted>
          {due.count === 0 ? 'Nothing falls due in this period' : formatCount(due.count, 'invoice')}
        </Copy>
      </Tap>
      {parts.length > 0 && (
        <View style={styles.bar}>
          {parts.map(({ key, tone, tile }) => (
            <View
              key={key}
              style={{ flex: tile.amount, minWidth: space.xs, backgroundColor: palette.tones[tone].fill }}
            />
          ))}
        </View>
      )}
      <View style={styles.legend}>
        {parts.map(({ key, label, tone, tile }) => (
          <Tap key={key} onPress={() => onOpen(label, tile)} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: palette.tones[tone].fill }]} />
            <View>
              <Copy variant="caption" muted>
                {label}
              </Copy>
              <Copy variant="captionStrong">{formatAmount(tile.amount, currency)}</Copy>
            </View>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, marginTop: space.lg, borderRadius: radius.pill, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  entry: { flexDirection: 'row', gap: space.sm, minHeight: size.target, paddingTop: space.sm },
  dot: { width: 8, height: 8, marginTop: space.xs, borderRadius: radius.pill },
});
