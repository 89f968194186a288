import type { Dashboard } from '@payables/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { Tap, useShadings } from '@/components';
import { formatAmount, formatDay, formatPeriod, formatShort, formatWeekday } from '@/format';
import { openList } from '@/navigation';
import { fonts, radius, size, usePalette } from '@/theme';
import { DUE_PARTS } from '../dueParts';

type Bucket = Dashboard['buckets'][number];

const HEIGHT = 132;
const TOP = 20;
const BASE = HEIGHT - 22;
const GRID = [0, 0.5, 1];

function describe(bucket: Bucket, currency: string) {
  const parts = DUE_PARTS.filter(({ key }) => bucket[key] > 0).map(
    ({ key, label }) => `${label} ${formatAmount(bucket[key], currency)}`,
  );
  return [`${formatPeriod(bucket)}: ${formatAmount(bucket.amount, currency)}`, ...parts].join(', ');
}

/** Each bar keeps a thumb's width, so on the narrowest phones the week scrolls. */
export function DueChart({ figures: { buckets, currency, today } }: { figures: Dashboard }) {
  const palette = usePalette();
  const { defs, fillOf } = useShadings(DUE_PARTS);
  const [room, setRoom] = useState(0);
  const slot = Math.max(size.target, room / buckets.length);
  const width = slot * buckets.length;
  const barWidth = Math.min(40, slot * 0.6);
  const tallest = Math.max(...buckets.map(({ amount }) => amount), 1);
  const heightOf = (amount: number) => Math.max(3, (amount / tallest) * (BASE - TOP - 4));
  const words = { fontFamily: fonts.medium, fontSize: 12, textAnchor: 'middle' } as const;
  const isDaily = buckets.every(({ from, to }) => from === to);
  const labelOf = ({ from }: Bucket) => (!isDaily ? formatDay(from) : from === today ? 'Today' : formatWeekday(from));

  const drawBar = (bucket: Bucket, index: number) => {
    const middle = slot * (index + 0.5);
    const parts = DUE_PARTS.filter(({ key }) => bucket[key] > 0);
    const topOf = (count: number) => parts.slice(0, count).reduce((top, { key }) => top - heightOf(bucket[key]), BASE);
    return (
      <G key={bucket.from}>
        {parts.map((part, level) => (
          <Rect
            key={part.key}
            x={middle - barWidth / 2}
            y={topOf(level + 1)}
            width={barWidth}
            height={heightOf(bucket[part.key]) - 1}
            rx={radius.xs}
            fill={fillOf(part)}
          />
        ))}
        {bucket.amount > 0 && (
          <Text {...words} x={middle} y={topOf(parts.length) - 6} fill={palette.text}>
            {formatShort(bucket.amount)}
          </Text>
        )}
        <Text {...words} x={middle} y={HEIGHT - 4} fill={palette.muted}>
          {labelOf(bucket)}
        </Text>
      </G>
    );
  };

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Invoices by due date"
      scrollEnabled={width > room + 1}
      onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View style={{ width, height: HEIGHT }}>
        <Svg aria-hidden width={width} height={HEIGHT}>
          {defs}
          {GRID.map((share) => {
            const y = BASE - share * (BASE - TOP);
            return (
              <Line
                key={share}
                x1={0}
                x2={width}
                y1={y}
                y2={y}
                stroke={palette.hairline}
                strokeDasharray={share > 0 ? '4 4' : undefined}
              />
            );
          })}
          {buckets.map(drawBar)}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.targets]}>
          {buckets.map((bucket) => (
            <Tap
              key={bucket.from}
              aria-label={describe(bucket, currency)}
              onPress={() => openList(`Due ${formatPeriod(bucket)}`, bucket)}
              pressedStyle={{ backgroundColor: palette.scrim, opacity: 0.15 }}
              style={styles.target}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  targets: { flexDirection: 'row' },
  target: { flex: 1, borderRadius: radius.sm },
});
