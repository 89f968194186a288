import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatAmount } from '@/format';
import { radius, size, space, usePalette } from '@/theme';
import { Copy } from '../basics/Copy';
import { Tap } from '../basics/Tap';
import { type Shading, useShadings } from './useShadings';

export interface Share extends Shading {
  label: string;
  amount: number;
  onPress: () => void;
}

const THICKNESS = 12;
const GAP = 2;
const NARROWEST = 6;

/** A bar split into its shares. With `outOf` it is as long as its part of that; else it fills the width. */
export function SplitBar({ shares, outOf }: { shares: Share[]; outOf?: number }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const drawn = shares.filter(({ amount }) => amount > 0);
  const { defs, fillOf } = useShadings(drawn);
  const whole = outOf ?? drawn.reduce((sum, { amount }) => sum + amount, 0);
  const room = width + GAP - drawn.length * NARROWEST;
  const startOf = (place: number) =>
    drawn.slice(0, place).reduce((x, { amount }) => x + NARROWEST + (amount / whole) * room, 0);
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.track, drawn.length === 0 && outOf === undefined && { backgroundColor: palette.inset }]}
    >
      {width > 0 && (
        <Svg width={width} height={THICKNESS} style={StyleSheet.absoluteFill}>
          {defs}
          {drawn.map((share, place) => (
            <Rect
              key={share.label}
              x={startOf(place)}
              width={startOf(place + 1) - startOf(place) - GAP}
              height={THICKNESS}
              rx={3}
              fill={fillOf(share)}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

function Swatch({ shading }: { shading: Shading }) {
  const { defs, fillOf } = useShadings([shading]);
  return (
    <Svg aria-hidden width={THICKNESS} height={THICKNESS}>
      {defs}
      <Rect width={THICKNESS} height={THICKNESS} rx={radius.xs} fill={fillOf(shading)} />
    </Svg>
  );
}

export function Legend({ shares, currency }: { shares: Share[]; currency: string }) {
  return (
    <View style={styles.legend}>
      {shares.map((share) => (
        <Tap key={share.label} onPress={share.onPress} style={[styles.entry, shares.length > 3 && styles.cell]}>
          <View style={styles.name}>
            <Swatch shading={share} />
            <Copy variant="caption" muted>
              {share.label}
            </Copy>
          </View>
          <Copy variant="smallStrong">{formatAmount(share.amount, currency)}</Copy>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: THICKNESS, borderRadius: radius.pill, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  entry: { flexGrow: 1, minWidth: '26%', minHeight: size.target, paddingTop: space.sm },
  cell: { flexGrow: 0, minWidth: '30%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
