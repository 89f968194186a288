import { spellChange, type PurchaseOrder } from '@payables/domain';
import { Card, Row, Section } from '@/components';

export function Changes({ order: { changes, revision } }: { order: PurchaseOrder }) {
  if (changes.length === 0) return null;
  return (
    <Section small title={`Changed since revision ${revision - 1}`}>
      <Card variant="rows">
        {changes.map((change, place) => (
          <Row key={place} title={change.what} note={spellChange(change)} />
        ))}
      </Card>
    </Section>
  );
}
