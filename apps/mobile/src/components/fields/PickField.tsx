import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { usePalette } from '@/theme';
import { Card } from '../basics/Card';
import type { Choice } from '../basics/Chips';
import { Copy } from '../basics/Copy';
import { Row } from '../basics/Row';
import { Sheet } from '../sheets/Sheet';
import type { FormField } from './FieldFrame';
import { PickBox } from './PickBox';
import { SearchBox } from './SearchBox';

interface Extras<T> {
  options: readonly Choice<T>[];
  placeholder?: string;
  disabled?: boolean;
  onPicked?: (value: T) => void;
}

const SEARCH_FROM = 9;

export function PickField<Values extends FieldValues, T, Output = Values>({
  control,
  name,
  options,
  onPicked,
  ...box
}: FormField<Values, Output> & Extras<T>) {
  const palette = usePalette();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const found = options.filter((option) =>
    `${option.label} ${option.note ?? ''}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const pick = (picked: T) => {
    onChange(picked);
    onPicked?.(picked);
    setOpen(false);
  };
  return (
    <>
      <PickBox
        {...box}
        text={options.find((option) => option.value === value)?.label}
        error={fieldState.error?.message}
        onPress={() => {
          setSearch('');
          setOpen(true);
        }}
      />
      <Sheet
        visible={open}
        title={box.label}
        onClose={() => setOpen(false)}
        header={options.length >= SEARCH_FROM && <SearchBox label="Search" value={search} onChange={setSearch} />}
      >
        <Card variant="rows">
          {found.map((option) => (
            <Row
              key={String(option.value)}
              title={option.label}
              note={option.note}
              onPress={() => pick(option.value)}
              right={option.value === value ? <Check size={20} color={palette.accent} /> : <View />}
            />
          ))}
        </Card>
        {found.length === 0 && (
          <Copy muted center>
            {search ? 'Nothing matches. Try other words.' : 'There is nothing to choose yet.'}
          </Copy>
        )}
      </Sheet>
    </>
  );
}
