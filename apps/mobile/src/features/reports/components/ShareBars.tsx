import { StyleSheet, View } from 'react-native';
import { Card, Copy, Tap } from '@/components';
import { formatAmount } from '@/format';
import { radius, size, space, usePalette, type Tone } from '@/theme';

interface Bar {
  label: string;
  amount: number;
  tone: Tone;
  onPress: () => void;
}

/** A bar chart on its side: each row names itself, gives its figure and opens its list. */
export function ShareBars({ bars, currency }: { bars: Bar[]; currency: string }) {
  const palette = usePalette();
  const longest = Math.max(...bars.map(({ amount }) => Math.abs(amount))) || 1;
  return (
    <Card style={styles.card}>
      {bars.map(({ label, amount, tone, onPress }) => (
        <Tap key={label} onPress={onPress} style={styles.row}>
          <View style={styles.words}>
            <Copy variant="small">{label}</Copy>
            <Copy variant="smallStrong" muted={amount === 0}>
              {formatAmount(amount, currency)}
            </Copy>
          </View>
          <View style={[styles.bar, { backgroundColor: palette.inset }]}>
            <View
              style={[
                styles.bar,
                { width: `${(Math.abs(amount) / longest) * 100}%`, backgroundColor: palette.tones[tone].fill },
              ]}
            />
          </View>
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  row: { minHeight: size.target, justifyContent: 'center', gap: space.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  bar: { height: 8, borderRadius: radius.pill },
});
