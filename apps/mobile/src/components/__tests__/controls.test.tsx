import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button, Copy, Loaded, NumberField, PickField, ReasonSheet } from '..';

const metrics = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };
const show = (control: ReactElement) => render(<SafeAreaProvider initialMetrics={metrics}>{control}</SafeAreaProvider>);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function PriceForm({ onSave }: { onSave: (values: object) => void }) {
  const form = useForm<{ price?: number; unit: string }>({ defaultValues: { price: 5, unit: 'box' } });
  const units = [
    { value: 'box', label: 'Box' },
    { value: 'kg', label: 'Kilogram' },
  ];
  return (
    <>
      <NumberField control={form.control} name="price" label="Price" />
      <PickField control={form.control} name="unit" label="Unit" options={units} />
      <Button label="Use list price" onPress={() => form.setValue('price', 99)} />
      <Button label="Save" onPress={() => onSave(form.getValues())} />
    </>
  );
}

describe('NumberField', () => {
  test.each([
    ['12,5', 12.5],
    ['12.', 12],
    ['1,250.75', 1250.75],
    ['1.250,75', 1250.75],
    ['', undefined],
    ['12x', NaN],
  ])('keeps "%s" as typed and saves %s', (text, price) => {
    const onSave = jest.fn();
    show(<PriceForm onSave={onSave} />);
    fireEvent.changeText(screen.getByLabelText('Price'), text);
    expect(screen.getByLabelText('Price')).toHaveDisplayValue(text);
    press('Save');
    expect(onSave).toHaveBeenCalledWith({ price, unit: 'box' });
  });

  test.each(['7,', ''])('shows a value that the form sets after "%s" was typed', (text) => {
    show(<PriceForm onSave={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('Price'), text);
    press('Use list price');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('99');
  });
});

test('PickField shows the option that was chosen', () => {
  show(<PriceForm onSave={jest.fn()} />);
  press('Unit: Box');
  press('Kilogram');
  expect(screen.getByRole('button', { name: 'Unit: Kilogram' })).toBeOnTheScreen();
});

test('ReasonSheet asks for a reason before it confirms', () => {
  const onConfirm = jest.fn();
  show(<ReasonSheet visible title="Reject invoice" confirmLabel="Reject" onConfirm={onConfirm} onClose={jest.fn()} />);
  press('Reject');
  expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Reason'), ' Wrong price ');
  press('Reject');
  expect(onConfirm.mock.calls).toEqual([['Wrong price']]);
});

test('Loaded offers to try again after a failure', () => {
  const refetch = jest.fn();
  show(
    <Loaded query={{ error: { status: 500, message: 'The server failed.' }, refetch }}>
      {() => <Copy>Loaded</Copy>}
    </Loaded>,
  );
  press('Try again');
  expect(refetch).toHaveBeenCalled();
});
