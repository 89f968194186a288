import Paperclip from 'lucide-react-native/icons/paperclip';
import { Card, Row, Section } from '@/components';
import { useReceiptQuery } from '@/data/endpoints/receipts';
import { formatDate } from '@/format';
import { openRecord } from '@/navigation';

function Attachment({ id }: { id: string }) {
  const { data: receipt } = useReceiptQuery(id);
  return (
    <Row
      icon={Paperclip}
      tone="neutral"
      title={receipt?.merchant || 'Receipt'}
      note={receipt && formatDate(receipt.date ?? receipt.createdAt)}
      onPress={() => openRecord('receipt', id)}
    />
  );
}

export function Attachments({ receiptIds }: { receiptIds: string[] }) {
  if (receiptIds.length === 0) return null;
  return (
    <Section small title="Attachments">
      <Card variant="rows">
        {receiptIds.map((id) => (
          <Attachment key={id} id={id} />
        ))}
      </Card>
    </Section>
  );
}
