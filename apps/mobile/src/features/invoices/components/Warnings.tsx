import type { Warning } from '@payables/domain';
import { Button, Notice } from '@/components';
import { openRecord } from '@/navigation';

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
