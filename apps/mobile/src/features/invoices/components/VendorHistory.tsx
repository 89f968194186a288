import type { Invoice } from '@payables/domain';
import { Card, Copy, Row, Section } from '@/components';
import { itemsOf } from '@/data';
import { useInvoicesInfiniteQuery } from '@/data/endpoints/invoices';
import { formatAmount, formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { iconOf, kindName, statusLook } from '../invoiceLook';

const SHOWN = 4;

/** Shows an approver what is usual for this vendor. */
export function VendorHistory({ invoice, vendorId }: { invoice: Invoice; vendorId: string }) {
  const { currentData } = useInvoicesInfiniteQuery({ vendorId, limit: SHOWN + 1 });
  if (!currentData) return null;
  const others = itemsOf(currentData)
    .filter(({ id }) => id !== invoice.id)
    .slice(0, SHOWN);
  return (
    <Section small title="Recent from this vendor">
      {others.length === 0 ? (
        <Copy variant="small" muted>
          This is the first one from this vendor.
        </Copy>
      ) : (
        <Card variant="rows">
          {others.map((other) => (
            <Row
              key={other.id}
              icon={iconOf(other)}
              tone={statusLook[other.status].tone}
              title={other.number || kindName(other)}
              note={[statusLook[other.status].label, other.issueDate && formatFullDate(other.issueDate)]
                .filter(Boolean)
                .join(' · ')}
              value={formatAmount(other.total, other.currency)}
              onPress={() => openRecord('invoice', other.id)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
