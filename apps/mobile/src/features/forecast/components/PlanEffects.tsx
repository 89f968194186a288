import type { PlanOutcome } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Copy, Notice } from '@/components';
import { formatAmount, formatCount, formatDay } from '@/format';
import { space } from '@/theme';
import type { Plan } from '../hooks/usePlan';
import { verdictOf } from '../verdict';

const DELAYS_TOLD = 4;

export function PlanEffects({ outcome, currency }: { outcome: PlanOutcome; currency: string }) {
  const effects = [
    {
      label: 'Discounts won',
      value: outcome.discountsWon,
      shown: formatAmount(outcome.discountsWon, currency),
      tone: 'good',
    },
    {
      label: 'Discounts lost',
      value: outcome.discountsLost,
      shown: formatAmount(outcome.discountsLost, currency),
      tone: 'waiting',
    },
    { label: 'Days late', value: outcome.daysLate, shown: String(outcome.daysLate), tone: 'bad' },
  ] as const;
  return (
    <View aria-live="polite" style={styles.effects}>
      {effects.map(({ label, value, shown, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label} ${shown}`}>
          <Copy variant="caption" muted>
            {label}
          </Copy>
          <Copy variant="title" tone={value > 0 ? tone : undefined}>
            {shown}
          </Copy>
        </View>
      ))}
    </View>
  );
}

/** Whether the plan holds and, for a suggested one, what it had to give up. */
export function PlanVerdict({ plan: { outcome, delayed, isSuggested }, currency }: { plan: Plan; currency: string }) {
  const { tone, message } = verdictOf(outcome, currency);
  if (!isSuggested) return <Notice tone={tone} message={message} />;
  const delays = delayed
    .slice(0, DELAYS_TOLD)
    .map(
      ({ bill, payment }) =>
        `${bill.vendorName} ${bill.number} from ${formatDay(bill.dueDate)} to ${formatDay(payment.payDate)}`,
    );
  if (delayed.length > DELAYS_TOLD) delays.push(formatCount(delayed.length - DELAYS_TOLD, 'other'));
  const told = delays.length > 0 ? `Had to delay ${delays.join('; ')}.` : 'Nothing is delayed.';
  const unmended = outcome.firstUnder ? ' Moving approved invoices is not enough: more money must come in.' : '';
  return <Notice tone={tone} title={message} message={told + unmended} />;
}

const styles = StyleSheet.create({
  effects: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
