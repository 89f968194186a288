import { Card, Section, Segments } from '@/components';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';
import { InputsInPlace, PrintedInput } from './PrintedInput';

const KINDS = [
  { value: 'invoice', label: 'Invoice' },
  { value: 'credit_note', label: 'Credit note' },
] as const;

/** The fields that the reading was unsure of or did not find. */
export function FirstFields({ editor }: { editor: InvoiceEditor }) {
  const names = editor.first.filter((name) => name !== 'lines');
  if (names.length === 0) return null;
  return (
    <Section title="Check first">
      <Card variant="form">
        {names.map((name) => (
          <PrintedInput key={name} editor={editor} name={name} />
        ))}
      </Card>
    </Section>
  );
}

export function HeadingFields({ editor }: { editor: InvoiceEditor }) {
  const { form, values } = editor;
  return (
    <Card variant="form">
      <Segments label="Kind" options={KINDS} value={values.kind} onChange={(kind) => form.setValue('kind', kind)} />
      <InputsInPlace editor={editor} names={['vendorId', 'number', 'issueDate', 'dueDate', 'poId', 'currency']} />
    </Card>
  );
}
