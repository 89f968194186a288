import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components';
import { DocumentExcerpt } from '@/features/capture';
import { space } from '@/theme';

import type { PrintedField } from '../documentReading';
import type { InvoiceEditor } from '../hooks/useInvoiceEditor';

/**
 * Shows under a field where its value was read: at once if the reading was unsure, otherwise when it is touched,
 * unless the page stands beside the form.
 * The strip then stays, since closing it would move the next field from under the finger.
 */
export function Printed({
  editor,
  name,
  children,
}: {
  editor: InvoiceEditor;
  name: PrintedField;
  children: ReactNode;
}) {
  const unsure = editor.unsure.includes(name);
  const spot = editor.spotOf(name);
  const inspect = () => editor.inspect(name);
  return (
    <View style={{ gap: space.sm }} onFocus={inspect} onTouchEnd={inspect}>
      {children}
      {spot && (unsure || (!editor.beside && editor.inspected.includes(name))) && (
        <DocumentExcerpt spot={spot} turns={editor.turns} />
      )}
      {unsure && <Pill label="Unsure: check this" tone="waiting" icon={ScanText} />}
    </View>
  );
}
