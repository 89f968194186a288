import ScanText from 'lucide-react-native/icons/scan-text';

import { Button, Notice } from '@/components';
import { Warnings } from '@/features/approvals';
import { formatAmount } from '@/format';

import { PRINTED_FIELDS, type PrintedField } from '../documentReading';
import type { InvoiceEditor } from '../hooks/useInvoiceEditor';

const spell = (names: PrintedField[]) => names.map((name) => PRINTED_FIELDS[name]);

export function ReadingNotice({ editor: { reading, unsure, missing, lacksRate } }: { editor: InvoiceEditor }) {
  const { state } = reading;
  if (state.step === 'none') return null;
  if (state.step === 'reading')
    return <Notice icon={ScanText} title="Reading the document…" message="Anything that you type now is kept." />;
  if (state.step === 'failed') {
    return (
      <Notice tone="waiting" title="This document was not read" message={`${state.message} It stays attached.`}>
        <Button label="Read again" variant="outlined" size="small" onPress={reading.retry} />
      </Notice>
    );
  }
  const { unreadPages = [] } = state.reading;
  const needed = [...spell(missing), ...(lacksRate ? ['exchange rate'] : [])];
  const tasks = [
    unreadPages.length > 0 && `Pages not read: ${unreadPages.join(', ')}.`,
    unsure.length > 0 && `Unsure: ${spell(unsure).join(', ')}.`,
    needed.length > 0 && `Still needed: ${needed.join(', ')}.`,
  ].filter(Boolean);
  if (tasks.length === 0) return <Notice tone="good" message="Filled in from the document. Check it, then submit." />;
  return <Notice tone="waiting" icon={ScanText} title="Filled in from the document" message={tasks.join(' ')} />;
}

export function CheckNotices({ editor: { check, duplicate, read, values } }: { editor: InvoiceEditor }) {
  const leftToPay = values.kind === 'invoice' && values.total === read?.total ? read?.amountDue : undefined;
  return (
    <>
      {duplicate && <Notice tone="bad" title="Already entered" message={duplicate.message} />}
      {leftToPay !== undefined && (
        <Notice
          tone="waiting"
          title={leftToPay > 0 ? 'Partly paid already' : 'Paid already'}
          message={`The document says that ${leftToPay > 0 ? formatAmount(leftToPay, values.currency) : 'nothing'} is left to pay. Once it is approved, record what was paid as a manual payment.`}
        />
      )}
      {check && <Warnings warnings={check.warnings} />}
    </>
  );
}
