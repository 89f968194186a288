import { CURRENCIES } from '@payables/domain';

import { Card, DateField, NumberField, PickField, Segments, TextField } from '@/components';
import { VendorField } from '@/features/vendors';
import { formatAmount, formatDate } from '@/format';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';
import { NewVendorOffer } from './NewVendorOffer';
import { Printed } from './Printed';

const KINDS = [
  { value: 'invoice', label: 'Invoice' },
  { value: 'credit_note', label: 'Credit note' },
] as const;
const CURRENCY_CHOICES = CURRENCIES.map((code) => ({ value: code, label: code }));

export function HeadingFields({ editor }: { editor: InvoiceEditor }) {
  const { form, values, read, baseCurrency } = editor;
  const { control } = form;
  const orderChoices = editor.orders.map(({ id, number, total, currency, deliveryDate }) => ({
    value: id,
    label: number,
    note: `${formatAmount(total, currency)} · delivery ${formatDate(deliveryDate)}`,
  }));
  return (
    <Card variant="form">
      <Segments label="Kind" options={KINDS} value={values.kind} onChange={(kind) => form.setValue('kind', kind)} />
      <Printed editor={editor} name="vendorId">
        <VendorField control={control} name="vendorId" currency={values.currency} onPicked={editor.vendorPicked} />
      </Printed>
      {!values.vendorId && !!read?.vendorName && (
        <NewVendorOffer
          name={read.vendorName}
          currency={values.currency}
          onCreated={(id) => form.setValue('vendorId', id)}
        />
      )}
      <Printed editor={editor} name="number">
        <TextField
          control={control}
          name="number"
          label={values.kind === 'invoice' ? 'Invoice number' : 'Credit note number'}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Printed>
      <Printed editor={editor} name="issueDate">
        <DateField control={control} name="issueDate" label="Issue date" />
      </Printed>
      <Printed editor={editor} name="dueDate">
        <DateField control={control} name="dueDate" label="Due date" />
      </Printed>
      <Printed editor={editor} name="poId">
        <PickField
          control={control}
          name="poId"
          label="Purchase order"
          hint={orderHint(editor)}
          disabled={!values.vendorId}
          options={[{ value: null, label: 'No purchase order' }, ...orderChoices]}
          onPicked={editor.orderPicked}
        />
      </Printed>
      <Printed editor={editor} name="currency">
        <PickField
          control={control}
          name="currency"
          label="Currency"
          options={CURRENCY_CHOICES}
          onPicked={editor.currencyPicked}
        />
      </Printed>
      {values.currency !== baseCurrency && (
        <NumberField
          control={control}
          name="fxRate"
          label="Exchange rate"
          hint={`How many ${baseCurrency} one ${values.currency} is worth.`}
        />
      )}
    </Card>
  );
}

function orderHint({ values, read }: InvoiceEditor) {
  if (!values.vendorId) return 'Choose the vendor first.';
  if (!values.poId && read?.poNumber) return `The document names PO ${read.poNumber}.`;
}
