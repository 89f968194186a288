import type { Invoice } from '@payables/domain';
import FileMinus from 'lucide-react-native/icons/file-minus';
import { Card, Row, Section } from '@/components';
import { formatAmount, formatDate } from '@/format';
import { openRecord } from '@/navigation';
import { isCreditNote } from '../invoiceLook';

export function Credits({ invoice }: { invoice: Invoice }) {
  if (invoice.credits.length === 0) return null;
  return (
    <Section small title={isCreditNote(invoice) ? 'Applied to' : 'Credits applied'}>
      <Card variant="rows">
        {invoice.credits.map(({ invoiceId, number, amount, at }, position) => (
          <Row
            key={position}
            icon={FileMinus}
            tone="info"
            title={number}
            note={formatDate(at)}
            value={formatAmount(amount, invoice.currency)}
            onPress={() => openRecord('invoice', invoiceId)}
          />
        ))}
      </Card>
    </Section>
  );
}
