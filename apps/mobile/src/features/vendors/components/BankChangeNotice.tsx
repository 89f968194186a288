import type { Vendor } from '@payables/domain';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Button, Card, Notice, Pair, ReasonSheet } from '@/components';
import { formatDateTime } from '@/format';
import { useBankChange } from '../hooks/useBankChange';

export function BankChangeNotice({ vendor }: { vendor: Vendor }) {
  const { author, canDecline, asking, ask, sheet } = useBankChange(vendor);
  const change = vendor.bankChange;
  if (!change) return null;
  const nextStep = change.canConfirm
    ? 'Call the vendor on a number that you already had before you confirm.'
    : 'Another approver, payer or admin must confirm them.';
  return (
    <Card>
      <Notice
        tone="waiting"
        icon={ShieldAlert}
        title="New bank details wait for a second person"
        message={`Entered by ${author} on ${formatDateTime(change.requestedAt)}. ${nextStep}`}
      />
      <Pair label="New routing or BIC" value={change.bankCode} />
      <Pair label="New account" value={change.accountNumber} />
      <Pair label="Account on file" value={vendor.accountNumber ?? 'None'} />
      {change.canConfirm && <Button label="Confirm bank details" onPress={() => ask('confirm')} />}
      {canDecline && <Button label="Decline the change" variant="outlined" onPress={() => ask('decline')} />}
      <ReasonSheet
        {...sheet}
        visible={asking === 'confirm'}
        title="Confirm bank details"
        message="Your note is kept in the history of these details."
        label="How did you check them?"
        confirmLabel="Confirm"
      />
      <ReasonSheet {...sheet} danger visible={asking === 'decline'} title="Decline the change" confirmLabel="Decline" />
    </Card>
  );
}
