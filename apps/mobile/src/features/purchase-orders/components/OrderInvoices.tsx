import type { Invoice } from '@payables/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { Button, Card, Loaded, Row, Section } from '@/components';
import { itemsOf } from '@/data';
import { useInvoicesInfiniteQuery } from '@/data/endpoints/invoices';
import { statusLook } from '@/features/invoices';
import { formatAmount } from '@/format';
import { openRecord } from '@/navigation';

function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { label, tone } = statusLook[invoice.status];
  const needsEye = invoice.needsOverride && invoice.status !== 'void';
  const notes = [invoice.kind === 'credit_note' && 'Credit note', label, needsEye && 'Exception'];
  return (
    <Row
      icon={FileText}
      tone={needsEye ? 'bad' : tone}
      title={invoice.number ?? 'No number yet'}
      note={notes.filter(Boolean).join(' · ')}
      value={formatAmount(invoice.total, invoice.currency)}
      onPress={() => openRecord('invoice', invoice.id)}
    />
  );
}

export function OrderInvoices({ poId }: { poId: string }) {
  const query = useInvoicesInfiniteQuery({ poId });
  const invoices = itemsOf(query.data);
  if (invoices.length === 0 && !query.error) return null;
  return (
    <Section small title="Invoices">
      <Loaded query={query}>
        {() => (
          <Card variant="rows">
            {invoices.map((invoice) => (
              <InvoiceRow key={invoice.id} invoice={invoice} />
            ))}
          </Card>
        )}
      </Loaded>
      {query.hasNextPage && <Button label="Show earlier invoices" variant="text" onPress={query.fetchNextPage} />}
    </Section>
  );
}
