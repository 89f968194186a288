import { Button, Card, Notice, Pair, Section } from '@/components';
import { formatAmount } from '@/format';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';
import { amountOfLines } from '../invoiceForm';
import { InputsInPlace } from './PrintedInput';

export function TotalFields({ editor }: { editor: InvoiceEditor }) {
  const { values, difference, check } = editor;
  const money = (amount: number) => formatAmount(amount, values.currency);
  const ofLines = check?.lines.flatMap(({ reasons }) => reasons.map(({ message }) => message));
  return (
    <Section title="Totals">
      <Card variant="form">
        <Pair label="Lines" value={money(amountOfLines(values.lines, values.currency))} />
        <InputsInPlace editor={editor} names={['tax']} />
        {editor.first.includes('tax') && <Pair label="Tax" value={money(values.tax || 0)} />}
        {check?.exceptions
          .filter((message) => !ofLines?.includes(message))
          .map((message) => (
            <Notice key={message} tone="bad" message={message} />
          ))}
        <InputsInPlace editor={editor} names={['total']} />
        {editor.first.includes('total') && (
          <Pair strong label="Total" value={money(values.total || editor.linesPlusTax)} />
        )}
        {difference !== 0 && (
          <Notice
            tone="waiting"
            message={`The total is ${money(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'} than the lines plus tax.`}
          >
            <Button label="Add it as a line" variant="outlined" size="small" onPress={editor.addDifference} />
          </Notice>
        )}
      </Card>
    </Section>
  );
}
