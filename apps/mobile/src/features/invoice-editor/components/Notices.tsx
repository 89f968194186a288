import ScanText from 'lucide-react-native/icons/scan-text';

import { Button, Notice } from '@/components';
import { Warnings } from '@/features/approvals';

import { PRINTED_FIELDS, type PrintedField } from '../documentReading';
import type { InvoiceEditor } from '../hooks/useInvoiceEditor';

const spell = (names: PrintedField[]) => names.map((name) => PRINTED_FIELDS[name]).join(', ');

export function ReadingNotice({ editor: { reading, unsure, missing } }: { editor: InvoiceEditor }) {
  const { state } = reading;
  if (state.step === 'none') return null;
  if (state.step === 'reading')
    return <Notice icon={ScanText} title="Reading the document…" message="Anything that you type now is kept." />;
  if (state.step === 'failed') {
    return (
      <Notice
        tone="waiting"
        title="This document was not read"
        message={`${state.message} It stays attached, so you can type the details in.`}
      >
        <Button label="Read again" variant="outlined" size="small" onPress={reading.retry} />
      </Notice>
    );
  }
  const { unreadPages = [] } = state.reading;
  const tasks = [
    unreadPages.length > 0 && `Pages not read: ${unreadPages.join(', ')}.`,
    unsure.length > 0 && `Unsure: ${spell(unsure)}.`,
    missing.length > 0 && `Still needed: ${spell(missing)}.`,
  ].filter(Boolean);
  if (tasks.length === 0) return <Notice tone="good" message="Filled in from the document. Check it, then submit." />;
  return <Notice tone="waiting" icon={ScanText} title="Filled in from the document" message={tasks.join(' ')} />;
}

export function CheckNotices({ editor: { check, duplicate } }: { editor: InvoiceEditor }) {
  return (
    <>
      {duplicate && <Notice tone="bad" title="Already entered" message={duplicate.message} />}
      {check && <Warnings warnings={check.warnings} />}
    </>
  );
}
