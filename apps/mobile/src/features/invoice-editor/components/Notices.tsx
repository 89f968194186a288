import ScanText from 'lucide-react-native/icons/scan-text';

import { Button, Notice } from '@/components';
import { openRecord } from '@/navigation';

import { PRINTED_FIELDS } from '../documentReading';
import type { InvoiceEditor } from '../hooks/useInvoiceEditor';

export function ReadingNotice({ editor: { reading, unsure } }: { editor: InvoiceEditor }) {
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
  if (unsure.length === 0) return <Notice tone="good" message="Filled in from the document. Check it, then submit." />;
  return (
    <Notice
      tone="waiting"
      icon={ScanText}
      title={`Check first: ${unsure.map((name) => PRINTED_FIELDS[name]).join(', ')}`}
      message="The reading was unsure there. Compare with the document."
    />
  );
}

export function CheckNotices({ editor: { check, duplicate } }: { editor: InvoiceEditor }) {
  return (
    <>
      {duplicate && <Notice tone="bad" title="Already entered" message={duplicate.message} />}
      {check?.warnings.map(({ code, message, invoiceId }) => (
        <Notice key={`${code} ${invoiceId}`} tone="waiting" message={message}>
          {!!invoiceId && (
            <Button
              label="Open the other invoice"
              variant="outlined"
              size="small"
              onPress={() => openRecord('invoice', invoiceId)}
            />
          )}
        </Notice>
      ))}
    </>
  );
}
