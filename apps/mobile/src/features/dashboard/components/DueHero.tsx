import { type Dashboard, daysBetween } from '@payables/domain';
import { View } from 'react-native';
import { HeroFigure, Legend, SplitBar } from '@/components';
import { formatAmount, formatCount, formatDay } from '@/format';
import { openList } from '@/navigation';
import { space } from '@/theme';
import { DUE_PARTS } from '../dueParts';

export function DueHero({ figures: { due, dueByStatus, currency, today, buckets } }: { figures: Dashboard }) {
  const end = buckets.at(-1)?.to ?? today;
  const period = `in ${daysBetween(today, end)} days`;
  const shares = DUE_PARTS.map(({ key, ...look }) => ({
    ...look,
    amount: dueByStatus[key].amount,
    onPress: () => openList(`${look.label}, due ${period}`, dueByStatus[key]),
  }));
  return (
    <View style={{ gap: space.md }}>
      <HeroFigure
        label={`Due ${period}`}
        figure={formatAmount(due.amount, currency)}
        caption={`${due.count === 0 ? 'Nothing falls due' : formatCount(due.count, 'invoice')} by ${formatDay(end)}`}
        onPress={() => openList(`Due ${period}`, due)}
      />
      <View>
        <SplitBar shares={shares} />
        <Legend shares={shares} currency={currency} />
      </View>
    </View>
  );
}
