import type { Dashboard } from '@payables/domain';
import { Card, Row, Section } from '@/components';
import { formatAmount, formatCount } from '@/format';
import type { OpenList } from '../hooks/usePayablesHome';

export function HorizonTotals({ figures, onOpen }: { figures: Dashboard; onOpen: OpenList }) {
  return (
    <Section title="Coming up">
      <Card variant="rows">
        {figures.horizons.map((tile) => (
          <Row
            key={tile.days}
            title={`Next ${tile.days} days`}
            note={formatCount(tile.count, 'invoice')}
            value={formatAmount(tile.amount, figures.currency)}
            onPress={() => onOpen(`Due in ${tile.days} days`, tile)}
          />
        ))}
      </Card>
    </Section>
  );
}
