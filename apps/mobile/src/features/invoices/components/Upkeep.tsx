import type { Action, Invoice } from '@payables/domain';
import { Button, ConfirmSheet, ReasonSheet, Sheet } from '@/components';
import type { InvoiceActions } from '../hooks/useInvoiceActions';
import { isCreditNote, kindName } from '../invoiceLook';
import { CreditForm } from './CreditForm';

/** The rarer actions at the foot of an invoice, and the sheets that confirm them. */
export function Upkeep({ invoice, actions }: { invoice: Invoice; actions: InvoiceActions }) {
  const may = (action: Action) => invoice.actions.includes(action);
  const noun = kindName(invoice).toLowerCase();
  const { sheet, busy, close } = actions;
  return (
    <>
      {may('apply_credit') && !isCreditNote(invoice) && (
        <Button label="Apply a credit" variant="outlined" onPress={() => actions.open('credit')} />
      )}
      {may('delete') && <Button label="Delete draft" variant="danger" onPress={() => actions.open('delete')} />}
      {may('void') && !may('delete') && (
        <Button label={`Void ${noun}`} variant="danger" onPress={() => actions.open('void')} />
      )}

      <Sheet visible={sheet === 'credit'} title="Choose a credit note" onClose={close}>
        <CreditForm invoice={invoice} actions={actions} />
      </Sheet>
      <ReasonSheet
        visible={sheet === 'void'}
        title={`Void this ${noun}?`}
        message="It stays on record but no longer counts, and its number can be used again. This cannot be undone."
        confirmLabel="Mark as void"
        danger
        loading={busy}
        onConfirm={actions.markVoid}
        onClose={close}
      />
      <ConfirmSheet
        visible={sheet === 'delete'}
        title="Delete this draft?"
        message="This cannot be undone."
        confirmLabel="Delete"
        danger
        loading={busy}
        onConfirm={actions.deleteDraft}
        onClose={close}
      />
      <ConfirmSheet
        visible={sheet === 'recall'}
        title="Recall it to make the change?"
        message="A submitted invoice cannot be edited. Recalling takes it back from its approver until you submit it again. Whoever edits it cannot approve it."
        confirmLabel="Recall and edit"
        loading={busy}
        onConfirm={actions.recallAndEdit}
        onClose={close}
      />
    </>
  );
}
