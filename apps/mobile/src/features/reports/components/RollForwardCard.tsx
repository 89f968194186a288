import { addDays, MOVEMENTS, type Figure, type RollForward } from '@payables/domain';
import { router } from 'expo-router';
import { Card, Row } from '@/components';
import { formatAmount } from '@/format';
import { foreignNote, MOVEMENT_LABELS } from '../wording';

export function RollForwardCard({ report, vendorId }: { report: RollForward; vendorId?: string }) {
  const { from, to, currency } = report;
  const shown = (figure: Figure) => ({ note: foreignNote(figure), value: formatAmount(figure.amount, currency) });
  const openItems = (title: string, asOf: string) => () =>
    router.push({ pathname: '/report/open-items', params: { title, asOf, vendorId } });
  return (
    <Card variant="rows">
      <Row
        title="Opening balance"
        {...shown(report.opening)}
        onPress={openItems('Opening balance', addDays(from, -1))}
      />
      {MOVEMENTS.map((movement) => (
        <Row
          key={movement}
          title={`${movement === 'invoices' ? '+' : '−'} ${MOVEMENT_LABELS[movement]}`}
          {...shown(report[movement])}
          onPress={() => {
            const title = MOVEMENT_LABELS[movement];
            router.push({ pathname: '/report/entries', params: { title, from, to, movement, vendorId } });
          }}
        />
      ))}
      <Row title="Closing balance" {...shown(report.closing)} onPress={openItems('Closing balance', to)} />
    </Card>
  );
}
