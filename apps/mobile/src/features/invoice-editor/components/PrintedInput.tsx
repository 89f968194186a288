import { DateField, NumberField, PickField, TextField } from '@/components';
import { VendorField } from '@/features/vendors';
import { formatAmount, formatFullDate, currencyChoices } from '@/format';

import type { SingleField } from '../documentReading';
import type { InvoiceEditor } from '../hooks/useInvoiceEditor';
import { NewVendorOffer } from './NewVendorOffer';
import { Printed } from './Printed';

interface Props {
  editor: InvoiceEditor;
  name: SingleField;
}

/** One field that is read from the page, with what hangs on it. It is the same wherever in the form it stands. */
export function PrintedInput({ editor, name }: Props) {
  const { form, values, read, baseCurrency } = editor;
  return (
    <>
      <Printed editor={editor} name={name}>
        <Control editor={editor} name={name} />
      </Printed>
      {name === 'vendorId' && !values.vendorId && !!read?.vendorName && (
        <NewVendorOffer
          name={read.vendorName}
          currency={values.currency}
          onCreated={(id) => form.setValue('vendorId', id)}
        />
      )}
      {name === 'currency' && values.currency !== baseCurrency && (
        <NumberField
          control={form.control}
          name="fxRate"
          label="Exchange rate"
          hint={`How many ${baseCurrency} one ${values.currency} is worth.`}
        />
      )}
    </>
  );
}

/** Those of `names` that have not been moved to the top of the form. */
export const InputsInPlace = ({ editor, names }: { editor: InvoiceEditor; names: SingleField[] }) =>
  names
    .filter((name) => !editor.first.includes(name))
    .map((name) => <PrintedInput key={name} editor={editor} name={name} />);

function Control({ editor, name }: Props) {
  const { values } = editor;
  const field = { control: editor.form.control, name };
  switch (name) {
    case 'vendorId':
      return <VendorField {...field} currency={values.currency} onPicked={editor.vendorPicked} />;
    case 'number': {
      const label = values.kind === 'invoice' ? 'Invoice number' : 'Credit note number';
      return <TextField {...field} label={label} autoCapitalize="characters" autoCorrect={false} />;
    }
    case 'issueDate':
      return <DateField {...field} label="Issue date" />;
    case 'dueDate':
      return <DateField {...field} label="Due date" />;
    case 'poId':
      return (
        <PickField
          {...field}
          label="Purchase order"
          hint={orderHint(editor)}
          disabled={!values.vendorId}
          options={[{ value: null, label: 'No purchase order' }, ...orderChoices(editor)]}
          onPicked={editor.orderPicked}
        />
      );
    case 'currency':
      return <PickField {...field} label="Currency" options={currencyChoices} onPicked={editor.currencyPicked} />;
    case 'tax':
      return <NumberField {...field} label="Tax" placeholder="0" />;
    case 'total': {
      const hint = values.total == null ? 'Left blank, it is the lines plus tax.' : undefined;
      return <NumberField {...field} label="Total" placeholder={String(editor.linesPlusTax)} hint={hint} />;
    }
  }
}

const orderChoices = ({ orders }: InvoiceEditor) =>
  orders.map(({ id, number, total, currency, deliveryDate }) => ({
    value: id,
    label: number,
    note: `${formatAmount(total, currency)} · delivery ${formatFullDate(deliveryDate)}`,
  }));

function orderHint({ values, read }: InvoiceEditor) {
  if (!values.vendorId) return 'Choose the vendor first.';
  if (!values.poId && read?.poNumber) return `The document names PO ${read.poNumber}.`;
}
