import { useState, type ReactNode } from 'react';
import { Button } from '../basics/Button';
import { Copy } from '../basics/Copy';
import { Input } from '../fields/Input';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  label?: string;
  confirmLabel: string;
  optional?: boolean;
  danger?: boolean;
  loading?: boolean;
  error?: string;
  onConfirm: (reason: string) => void;
  onClose: () => void;
  /** A next step, in the form's place. iOS cannot open a second sheet while the first is closing. */
  next?: ReactNode;
}

/** Asks for a reason. The text stays until the caller closes the sheet, so a failed save loses nothing. */
export const ReasonSheet = (props: Props) => props.visible && <OpenReasonSheet {...props} />;

function OpenReasonSheet({
  title,
  message,
  label = 'Reason',
  confirmLabel,
  optional,
  danger,
  loading,
  error,
  onConfirm,
  onClose,
  next,
}: Props) {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const missing = !optional && text.trim() === '';
  const confirm = () => (missing ? setTried(true) : onConfirm(text.trim()));
  return (
    <Sheet visible title={title} hasText={text !== ''} onClose={onClose}>
      {next || (
        <>
          {!!message && <Copy muted>{message}</Copy>}
          <Input
            label={label}
            multiline
            autoFocus
            value={text}
            onChangeText={setText}
            error={tried && missing ? 'Give a reason.' : error}
          />
          <Button label={confirmLabel} variant={danger ? 'danger' : 'filled'} loading={loading} onPress={confirm} />
        </>
      )}
    </Sheet>
  );
}
