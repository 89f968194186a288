import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { formatFullDate } from '@/format';
import { usePalette } from '@/theme';
import { Button } from '../basics/Button';
import { Sheet } from '../sheets/Sheet';
import type { FormField } from './FieldFrame';
import { PickBox } from './PickBox';

/** Keeps YYYY-MM-DD in the form. An optional date that is cleared becomes null. */
export function DateField<Values extends FieldValues, Output = Values>({
  control,
  name,
  optional,
  ...box
}: FormField<Values, Output> & { optional?: boolean }) {
  const palette = usePalette();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const date = dayjs(value || undefined).toDate();
  const keep = (picked: Date) => onChange(dayjs(picked).format('YYYY-MM-DD'));
  const show = () => {
    if (Platform.OS !== 'android') return setOpen(true);
    DateTimePickerAndroid.open({
      value: date,
      onValueChange: (_, picked) => keep(picked),
      neutralButton: optional ? { label: 'Clear' } : undefined,
      onNeutralButtonPress: () => onChange(null),
    });
  };
  return (
    <>
      <PickBox
        {...box}
        icon={Calendar}
        text={value ? formatFullDate(value) : undefined}
        error={fieldState.error?.message}
        onPress={show}
      />
      <Sheet visible={open} title={box.label} onClose={() => setOpen(false)}>
        <DateTimePicker
          value={date}
          display="inline"
          accentColor={palette.accent}
          onValueChange={(_, picked) => keep(picked)}
          style={{ alignSelf: 'center' }}
        />
        <Button
          label="Done"
          onPress={() => {
            keep(date);
            setOpen(false);
          }}
        />
        {optional && (
          <Button
            label="Clear"
            variant="text"
            onPress={() => {
              onChange(null);
              setOpen(false);
            }}
          />
        )}
      </Sheet>
    </>
  );
}
