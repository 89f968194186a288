import { Button, Card, Notice, NumberField, Pair, Section } from '@/components';
import { formatAmount } from '@/format';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';
import { amountOfLines } from '../invoiceForm';
import { Printed } from './Printed';

export function TotalFields({ editor }: { editor: InvoiceEditor }) {
  const { values, difference, check } = editor;
  const { control } = editor.form;
  const money = (amount: number) => formatAmount(amount, values.currency);
  const ofLines = check?.lines.flatMap(({ reasons }) => reasons.map(({ message }) => message));
  return (
    <Section title="Totals">
      <Card variant="form">
        <Pair label="Lines" value={money(amountOfLines(values.lines, values.currency))} />
        <Printed editor={editor} name="tax">
          <NumberField control={control} name="tax" label="Tax" placeholder="0" />
        </Printed>
        {check?.exceptions
          .filter((message) => !ofLines?.includes(message))
          .map((message) => (
            <Notice key={message} tone="bad" message={message} />
          ))}
        <Printed editor={editor} name="total">
          <NumberField
            control={control}
            name="total"
            label="Total"
            placeholder={String(editor.linesPlusTax)}
            hint={values.total == null ? 'Left blank, it is the lines plus tax.' : undefined}
          />
        </Printed>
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
