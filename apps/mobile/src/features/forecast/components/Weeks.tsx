import type { Forecast, ForecastPeriod } from '@payables/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Copy, Legend, Row, Section, SplitBar, Tap } from '@/components';
import { formatAmount, formatCount, formatDay, formatPeriod, formatShort } from '@/format';
import { openList } from '@/navigation';
import { size, space } from '@/theme';
import { sharesOf } from '../layers';

const TITLE = 'Going out, by week';

/** The bars lie flat, so that each of the 13 has a level label and room for a thumb. */
export function Weeks({ forecast }: { forecast: Forecast }) {
  const { whole, weeks, currency, balanceDate } = forecast;
  const [openFrom, setOpenFrom] = useState<string>();
  const shares = sharesOf(whole, '13 weeks');
  if (whole.outflow.count + whole.inflow.count === 0) {
    return (
      <Section title={TITLE}>
        <Copy muted>Nothing yet. Invoices, approved POs and expenses appear here in the week they fall due.</Copy>
      </Section>
    );
  }
  return (
    <Section title={TITLE}>
      <Legend shares={shares.filter(({ amount }) => amount > 0)} currency={currency} />
      <Card variant="rows">
        <View aria-hidden style={styles.week}>
          <Copy variant="overline" muted style={styles.bar}>
            Week from
          </Copy>
          <Copy variant="overline" muted style={styles.figure}>
            Out
          </Copy>
          {!!balanceDate && (
            <Copy variant="overline" muted style={styles.figure}>
              Left
            </Copy>
          )}
        </View>
        {weeks.map((week) => (
          <Week
            key={week.from}
            week={week}
            forecast={forecast}
            isOpen={week.from === openFrom}
            onToggle={() => setOpenFrom(week.from === openFrom ? undefined : week.from)}
          />
        ))}
      </Card>
    </Section>
  );
}

interface WeekProps {
  week: ForecastPeriod;
  forecast: Forecast;
  isOpen: boolean;
  onToggle: () => void;
}

function Week({ week, forecast: { weeks, currency, minimum, balanceDate }, isOpen, onToggle }: WeekProps) {
  const period = formatPeriod(week);
  const shares = sharesOf(week, period);
  const out = formatAmount(week.outflow.amount, currency);
  const isUnder = week.closing < (minimum ?? 0);
  const left = balanceDate ? `, ${formatAmount(week.closing, currency)} left${isUnder ? ', too little' : ''}` : '';
  return (
    <View>
      <Tap aria-expanded={isOpen} onPress={onToggle}>
        <View role="img" aria-label={`${period}: ${out} out${left}`} style={styles.week}>
          <Copy variant="small" style={styles.date}>
            {formatDay(week.from)}
          </Copy>
          <View style={styles.bar}>
            <SplitBar shares={shares} outOf={Math.max(...weeks.map(({ outflow }) => outflow.amount))} />
          </View>
          <Copy variant="smallStrong" style={styles.figure}>
            {week.outflow.count > 0 ? formatShort(week.outflow.amount) : '–'}
          </Copy>
          {!!balanceDate && (
            <Copy variant="small" muted tone={isUnder ? 'bad' : undefined} style={styles.figure}>
              {`${isUnder ? '! ' : ''}${formatShort(week.closing)}`}
            </Copy>
          )}
        </View>
      </Tap>
      {isOpen && (
        <>
          <View style={styles.layers}>
            <Legend shares={shares.filter(({ amount }) => amount > 0)} currency={currency} />
          </View>
          <Row
            title="All going out"
            note={formatCount(week.outflow.count, 'item')}
            value={out}
            onPress={() => openList(`Going out, ${period}`, week.outflow)}
          />
          {week.inflow.count > 0 && (
            <Row
              title="Expected in"
              value={formatAmount(week.inflow.amount, currency)}
              onPress={() => openList(`Expected in, ${period}`, week.inflow)}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.lg,
  },
  date: { minWidth: 48 },
  bar: { flex: 1 },
  figure: { minWidth: 48, textAlign: 'right' },
  layers: { paddingHorizontal: space.lg },
});
