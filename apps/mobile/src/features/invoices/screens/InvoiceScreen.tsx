import type { Invoice } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button, Loaded, Notice, PageFrame, RecordHead, RoundButton, Section } from '@/components';
import { useInvoiceQuery } from '@/data/endpoints/invoices';
import {
  ActivitySection,
  ApprovalActions,
  ApprovalNotices,
  ApprovalTrail,
  hasApprovalActions,
} from '@/features/approvals';
import { DocumentView } from '@/features/capture';
import { arrivalNote, sourceIcon } from '@/features/intake';
import { SourcePayments } from '@/features/payments';
import { formatAmount } from '@/format';
import { Credits } from '../components/Credits';
import { Exceptions } from '../components/Exceptions';
import { Lines } from '../components/Lines';
import { Particulars } from '../components/Particulars';
import { Upkeep } from '../components/Upkeep';
import { VendorHistory } from '../components/VendorHistory';
import { useInvoiceActions, type InvoiceActions } from '../hooks/useInvoiceActions';
import { iconOf, kindName, pillsOf, statusLook, vendorOf } from '../invoiceLook';

export function InvoiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: invoice, error, refetch } = useInvoiceQuery(id);
  const actions = useInvoiceActions(id);
  return (
    <PageFrame
      key={id}
      title={invoice ? [kindName(invoice), invoice.number].filter(Boolean).join(' ') : 'Invoice'}
      onRefresh={refetch}
      actions={invoice?.actions.includes('edit') && <RoundButton icon={Pencil} label="Edit" onPress={actions.edit} />}
      footer={invoice && hasApprovalActions(invoice) && <ApprovalActions kind="invoice" item={invoice} />}
    >
      <Loaded query={{ data: invoice, error, refetch }}>
        {(loaded) => <InvoiceDetail invoice={loaded} actions={actions} />}
      </Loaded>
    </PageFrame>
  );
}

function InvoiceDetail({ invoice, actions }: { invoice: Invoice; actions: InvoiceActions }) {
  const { imageId, extraImageIds, vendorId, arrival } = invoice;
  return (
    <>
      <RecordHead
        icon={iconOf(invoice)}
        tone={statusLook[invoice.status].tone}
        amount={formatAmount(invoice.total, invoice.currency)}
        note={vendorOf(invoice)}
        pills={pillsOf(invoice)}
      />
      {arrival && (
        <Notice tone="neutral" icon={sourceIcon[arrival.source]} message={arrivalNote(arrival)}>
          {arrival.toReview && <Button label="Review" variant="outlined" size="small" onPress={actions.edit} />}
        </Notice>
      )}
      <ApprovalNotices item={invoice} />
      {invoice.onHold && (
        <Notice
          tone="bad"
          message="An exception appeared after approval. This invoice is held until it clears or is overridden."
        />
      )}
      <Exceptions invoice={invoice} actions={actions} />
      <SourcePayments
        sourceId={invoice.id}
        owed={invoice.kind === 'invoice' && invoice.status === 'approved' ? invoice.balance : 0}
      />
      {!!imageId && (
        <Section small title="Document">
          <DocumentView fileKeys={[imageId, ...extraImageIds]} />
        </Section>
      )}
      <Lines invoice={invoice} />
      <Credits invoice={invoice} actions={actions} />
      <Particulars invoice={invoice} />
      <ApprovalTrail kind="invoice" item={invoice} />
      {!!vendorId && <VendorHistory invoice={invoice} vendorId={vendorId} />}
      <ActivitySection kind="invoice" item={invoice} />
      <Upkeep invoice={invoice} actions={actions} />
    </>
  );
}
