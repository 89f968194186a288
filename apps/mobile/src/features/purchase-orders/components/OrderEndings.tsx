import { Button, ReasonSheet } from '@/components';
import type { OrderPage } from '../hooks/useOrder';

const WORDS = {
  cancel: {
    title: 'Cancel this PO?',
    message: 'Nothing can be received or billed on it afterwards. Let the vendor know if they already have it.',
    confirmLabel: 'Cancel this PO',
    danger: true,
  },
  close: {
    title: 'Close this PO?',
    message: 'Nothing more can be received or returned on it. What has arrived can still be billed.',
    confirmLabel: 'Close this PO',
  },
};

export function OrderEndings({ page }: { page: OrderPage }) {
  const { may, readyToClose, asking, setAsking, ending, end } = page;
  const needsNoReason = asking === 'close' && readyToClose;
  return (
    <>
      {may('cancel') && <Button label="Cancel PO" variant="danger" onPress={() => setAsking('cancel')} />}
      {may('close') && !readyToClose && (
        <Button label="Close PO early" variant="outlined" onPress={() => setAsking('close')} />
      )}
      {asking && (
        <ReasonSheet
          visible
          {...WORDS[asking]}
          optional={needsNoReason}
          label={needsNoReason ? 'Note (optional)' : 'Reason'}
          loading={ending}
          onConfirm={(reason) => end(asking, reason || 'All received and billed')}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
