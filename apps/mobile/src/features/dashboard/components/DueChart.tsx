import type { Dashboard } from '@payables/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { Card, Copy, Row, Tap } from '@/components';
import { formatAmount, formatCount, formatDay, formatShort } from '@/format';
import { fonts, radius, space, usePalette } from '@/theme';
import { DUE_PARTS } from '../dueParts';
import type { OpenList } from '../hooks/usePayablesHome';

type Bucket = Dashboard['buckets'][number];

const HEIGHT = 180;
const TOP = 24;
const BASE = HEIGHT - 24;
const GRID = [0, 0.5, 1];

const periodOf = ({ from, to }: Bucket) => (from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`);

export function DueChart({ figures: { buckets, currency }, onOpen }: { figures: Dashboard; onOpen: OpenList }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [chosenFrom, setChosenFrom] = useState<string>();
  const chosen = buckets.find(({ from }) => from === chosenFrom);
  const tallest = Math.max(...buckets.map(({ amount }) => amount), 1);
  const heightOf = (amount: number) => Math.max(2, (amount / tallest) * (BASE - TOP));
  const slot = width / buckets.length;
  const barWidth = Math.min(40, slot * 0.6);
  const words = { fontFamily: fonts.medium, fontSize: 12, textAnchor: 'middle' } as const;

  const drawBar = (bucket: Bucket, index: number) => {
    const middle = slot * (index + 0.5);
    const parts = DUE_PARTS.filter(({ key }) => bucket[key] > 0);
    const topOf = (count: number) => parts.slice(0, count).reduce((top, { key }) => top - heightOf(bucket[key]), BASE);
    return (
      <G key={bucket.from} opacity={chosen && chosen !== bucket ? 0.3 : 1}>
        {parts.map(({ key, tone }, level) => (
          <Rect
            key={key}
            x={middle - barWidth / 2}
            y={topOf(level + 1)}
            width={barWidth}
            height={heightOf(bucket[key]) - 1}
            rx={radius.xs}
            fill={palette.tones[tone].fill}
          />
        ))}
        {bucket.amount > 0 && (
          <Text {...words} x={middle} y={topOf(parts.length) - 6} fill={palette.text}>
            {formatShort(bucket.amount)}
          </Text>
        )}
        <Text {...words} x={middle} y={HEIGHT - 6} fill={palette.muted}>
          {bucket.from === bucket.to && buckets.length > 7
            ? String(Number(bucket.from.slice(8)))
            : formatDay(bucket.from)}
        </Text>
      </G>
    );
  };

  return (
    <Card variant="rows">
      <View style={styles.chart}>
        <Copy variant="overline" muted>
          By due date, in {currency}
        </Copy>
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={{ height: HEIGHT }}>
          {width > 0 && (
            <Svg aria-hidden width={width} height={HEIGHT}>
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
          )}
          <View style={[StyleSheet.absoluteFill, { flexDirection: 'row' }]}>
            {buckets.map((bucket) => (
              <Tap
                key={bucket.from}
                aria-label={`${periodOf(bucket)}: ${formatAmount(bucket.amount, currency)}`}
                onPress={() => setChosenFrom(bucket === chosen ? undefined : bucket.from)}
                style={{ flex: 1 }}
              />
            ))}
          </View>
        </View>
      </View>
      {chosen && (
        <Row
          title={periodOf(chosen)}
          note={formatCount(chosen.count, 'invoice')}
          value={formatAmount(chosen.amount, currency)}
          onPress={() => onOpen(`Due ${periodOf(chosen)}`, chosen)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { padding: space.lg, paddingBottom: space.md } });
