import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { Button, Card, Row, Sheet } from '@/components';
import { formatAmount } from '@/format';
import type { Outcome } from '../hooks/useWaiting';

export function OutcomeSheet({ outcomes, onClose }: { outcomes: Outcome[]; onClose: () => void }) {
  const passed = outcomes.filter(({ approved }) => approved);
  const refused = outcomes.filter(({ approved }) => !approved);
  return (
    <Sheet
      visible={outcomes.length > 0}
      title={`${passed.length} of ${outcomes.length} approved`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Card variant="rows">
        {[...refused, ...passed].map(({ item, approved, refusal }) => (
          <Row
            key={item.id}
            icon={approved ? Check : X}
            tone={approved ? 'good' : 'bad'}
            title={item.title}
            note={approved ? `Approved · ${item.subtitle}` : `Not approved. ${refusal}`}
            value={formatAmount(item.amount, item.currency)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
