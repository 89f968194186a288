import { Button, ReasonSheet } from '@/components';
import type { OrderPage } from '../hooks/useOrder';

export function OrderEndings({ page }: { page: OrderPage }) {
  const { may, readyToClose, asking, setAsking, ending, end } = page;
  const dismiss = () => setAsking(undefined);
  return (
    <>
      {may('cancel') && <Button label="Cancel PO" variant="danger" onPress={() => setAsking('cancel')} />}
      {may('close') && !readyToClose && (
        <Button label="Close PO early" variant="outlined" onPress={() => setAsking('close')} />
      )}
      <ReasonSheet
        danger
        visible={asking === 'cancel'}
        title="Cancel this PO?"
        message="Nothing can be received or billed on it afterwards. Let the vendor know if they already have it."
        confirmLabel="Cancel this PO"
        loading={ending}
        onConfirm={(reason) => end('cancel', reason)}
        onClose={dismiss}
      />
      <ReasonSheet
        visible={asking === 'close'}
        optional={readyToClose}
        title="Close this PO?"
        message="Nothing more can be received or returned on it. What has arrived can still be billed."
        label={readyToClose ? 'Note (optional)' : 'Reason'}
        confirmLabel="Close this PO"
        loading={ending}
        onConfirm={(reason) => end('close', reason || 'All received and billed')}
        onClose={dismiss}
      />
    </>
  );
}
