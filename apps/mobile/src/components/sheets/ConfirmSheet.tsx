import { Button } from '../basics/Button';
import { Copy } from '../basics/Copy';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  loading,
  onConfirm,
  ...sheet
}: Props) {
  return (
    <Sheet {...sheet}>
      <Copy muted>{message}</Copy>
      <Button label={confirmLabel} variant={danger ? 'danger' : 'filled'} loading={loading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="text" onPress={sheet.onClose} />
    </Sheet>
  );
}
