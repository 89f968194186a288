import type { ExpectedInflow, Repeat } from '@payables/domain';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Plus from 'lucide-react-native/icons/plus';
import { Card, Row, Section } from '@/components';
import { formatAmount, formatDay } from '@/format';
import { openRecord } from '@/navigation';

export const REPEAT_NAMES: Record<Repeat, string> = {
  once: 'Once',
  weekly: 'Weekly',
  fortnightly: 'Every 2 weeks',
  monthly: 'Monthly',
};

const scheduleOf = ({ repeat, firstDate, lastDate }: ExpectedInflow) =>
  `${REPEAT_NAMES[repeat]} ${repeat === 'once' ? 'on' : 'from'} ${formatDay(firstDate)}${lastDate ? ` to ${formatDay(lastDate)}` : ''}`;

export function Inflows({ inflows, accountId }: { inflows: ExpectedInflow[]; accountId?: string }) {
  return (
    <Section title="Expected inflows">
      <Card variant="rows">
        {inflows.map((inflow) => (
          <Row
            key={inflow.id}
            icon={ArrowDownLeft}
            title={inflow.name}
            note={scheduleOf(inflow)}
            value={formatAmount(inflow.amount, inflow.currency)}
            onPress={() => openRecord('inflow', inflow.id)}
          />
        ))}
        <Row
          icon={Plus}
          tone="neutral"
          title="Add an inflow"
          note={inflows.length === 0 ? 'Customer payments, a loan or a transfer in, once or repeating.' : null}
          onPress={() => router.push({ pathname: '/forecast/inflow', params: { accountId } })}
        />
      </Card>
    </Section>
  );
}
