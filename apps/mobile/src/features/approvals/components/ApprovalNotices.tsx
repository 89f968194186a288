import type { Approvable, Warning } from '@payables/domain';
import { Button, Notice } from '@/components';
import { openRecord } from '@/navigation';

/** For the top of a record: what its author must fix after a rejection, and what its approver should know. */
export function ApprovalNotices({ item }: { item: Approvable }) {
  const last = item.approvals.at(-1);
  return (
    <>
      {last?.decision === 'rejected' && item.actions.includes('submit') && (
        <Notice tone="bad" title={`${last.userName} sent this back`} message={last.reason ?? ''} />
      )}
      <Warnings warnings={item.warnings} />
    </>
  );
}

export function Warnings({ warnings }: { warnings: Warning[] }) {
  return warnings.map(({ message, invoiceId }, position) => (
    <Notice key={position} tone="waiting" message={message}>
      {!!invoiceId && (
        <Button
          label="Open the other invoice"
          variant="outlined"
          size="small"
          onPress={() => openRecord('invoice', invoiceId)}
        />
      )}
    </Notice>
  ));
}
