import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ConfirmSheet, RoundButton } from '@/components';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';

/** For an arrived draft that is no invoice, or is for later. */
export function ReviewActions({ editor: { walk, busy, discard } }: { editor: InvoiceEditor }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RoundButton icon={Trash2} label="Delete draft" disabled={!!busy} onPress={() => setAsking(true)} />
      {walk.hasOthers && <RoundButton icon={SkipForward} label="Skip" disabled={!!busy} onPress={walk.skip} />}
      <ConfirmSheet
        visible={asking}
        title="Delete this draft?"
        message="This cannot be undone."
        confirmLabel="Delete"
        danger
        loading={busy === 'delete'}
        onConfirm={() => discard().then(() => setAsking(false))}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
