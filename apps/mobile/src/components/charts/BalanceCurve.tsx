import { addDays, type Day } from '@payables/domain';
import { useId, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { formatAmount, formatDay, formatShort } from '@/format';
import { fonts, space, usePalette } from '@/theme';
import { Copy } from '../basics/Copy';
import { scaleOf } from './scale';

interface Props {
  today: Day;
  currency: string;
  /** One for each day, from today. */
  balances: number[];
  minimum: number | null;
  /** Drawn dotted, to compare with. */
  before?: number[];
  height?: number;
  /** The day that is written out until another is picked. */
  opensOn?: 'lowest' | 'today';
}

const DIGIT_WIDTH = 8.5;
const EDGE = 6;
const AXIS = 22;
const LABELLED_DAYS = [0, 28, 56, 84];
const STEPS: Record<string, number | undefined> = { ArrowRight: 1, ArrowLeft: -1, ArrowUp: 7, ArrowDown: -7 };

/** A balance day by day. A touch, the arrow keys or a screen reader's swipe picks the day that is written out. */
export function BalanceCurve({ today, currency, balances, minimum, before, height = 180, opensOn = 'lowest' }: Props) {
  const palette = usePalette();
  const id = useId().replace(/\W/g, '');
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState<number>();
  const last = balances.length - 1;
  const lowest = balances.indexOf(Math.min(...balances));
  const place = picked ?? (opensOn === 'today' ? 0 : lowest);
  const balance = balances[place] ?? 0;
  const floor = minimum ?? 0;
  const dayName = (day: number) => (day ? formatDay(addDays(today, day)) : 'Today');
  const reading = `${dayName(place)}${place === lowest ? ', lowest' : ''}: ${formatAmount(balance, currency)}`;

  const values = [...balances, ...(before ?? []), floor];
  const { bottom, top, grid } = scaleOf(Math.min(...values), Math.max(...values));
  const left = EDGE + DIGIT_WIDTH * Math.max(...grid.map((amount) => formatShort(amount).length));
  const base = height - AXIS;
  const dayWidth = (width - left - EDGE) / balances.length;
  const x = (day: number) => left + day * dayWidth;
  const y = (amount: number) => base - ((amount - bottom) / (top - bottom)) * (base - EDGE);
  const stairs = (days: number[]) =>
    `M${left} ${y(days[0] ?? 0)}${days.map((amount, day) => `V${y(amount)}H${x(day + 1)}`).join('')}`;
  const line = stairs(balances);

  const pick = (day: number) => setPicked(Math.max(0, Math.min(last, day)));
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    pick(Math.floor((nativeEvent.locationX - left) / dayWidth));
  const arrowKeys = Platform.OS === 'web' && {
    onKeyDown: (event: KeyboardEvent) => {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      pick(place + step);
    },
  };
  const words = { fontFamily: fonts.medium, fontSize: 12, fill: palette.muted };
  const { bad } = palette.tones;
  const stroke = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round' } as const;

  return (
    <View style={{ gap: space.sm }}>
      <View style={styles.captions}>
        <Copy variant="smallStrong" tone={balance < floor ? 'bad' : undefined}>
          {reading}
        </Copy>
        <Copy variant="caption" muted>
          {[before && '· · · Before', minimum !== null && `– – Minimum ${formatShort(minimum)}`]
            .filter(Boolean)
            .join('   ')}
        </Copy>
      </View>
      <View
        accessible
        focusable
        role="slider"
        aria-label="Projected balance by day"
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={place}
        aria-valuetext={balance < floor ? `${reading}, under ${minimum === null ? 'zero' : 'the minimum'}` : reading}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => pick(place + (nativeEvent.actionName === 'increment' ? 1 : -1))}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        {...(arrowKeys as object)}
        style={{ height }}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg aria-hidden width={width} height={height}>
              <Defs>
                <LinearGradient id={`${id}fade`} x1={0} y1={0} x2={0} y2={1}>
                  <Stop offset={0} stopColor={palette.mint} stopOpacity={0.45} />
                  <Stop offset={1} stopColor={palette.mint} stopOpacity={0} />
                </LinearGradient>
                <ClipPath id={`${id}under`}>
                  <Rect y={y(floor) + 1.5} width={width} height={height} />
                </ClipPath>
              </Defs>
              {grid.map((amount) => (
                <G key={amount}>
                  <Line
                    x1={left}
                    x2={width}
                    y1={y(amount)}
                    y2={y(amount)}
                    stroke={palette.hairline}
                    strokeDasharray="4 4"
                  />
                  <Text {...words} x={left - EDGE} y={y(amount) + 4} textAnchor="end">
                    {formatShort(amount)}
                  </Text>
                </G>
              ))}
              {LABELLED_DAYS.map((day) => (
                <Text key={day} {...words} x={x(day)} y={height - 4} textAnchor={day ? 'middle' : 'start'}>
                  {dayName(day)}
                </Text>
              ))}
              <Path d={`${line}V${base}H${left}Z`} fill={`url(#${id}fade)`} />
              {before && (
                <Path d={stairs(before)} fill="none" stroke={palette.muted} strokeWidth={1.5} strokeDasharray="1.5 3" />
              )}
              <Path d={line} {...stroke} stroke={palette.accent} />
              <G clipPath={`url(#${id}under)`}>
                <Path d={`${line}V${y(floor)}H${left}Z`} fill={bad.fill} fillOpacity={0.3} />
                <Path d={line} {...stroke} stroke={bad.fill} />
              </G>
              {minimum !== null && (
                <Line x1={left} x2={width} y1={y(floor)} y2={y(floor)} stroke={bad.ink} strokeDasharray="6 4" />
              )}
              <Line
                x1={x(place + 0.5)}
                x2={x(place + 0.5)}
                y1={EDGE}
                y2={base}
                stroke={palette.border}
                strokeOpacity={0.5}
              />
              {[...new Set([lowest, place])].map((day) => (
                <Circle
                  key={day}
                  cx={x(day + 0.5)}
                  cy={y(balances[day] ?? 0)}
                  r={day === place ? 6 : 4.5}
                  fill={(balances[day] ?? 0) < floor ? bad.fill : palette.accent}
                  stroke={palette.card}
                  strokeWidth={2}
                />
              ))}
            </Svg>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
