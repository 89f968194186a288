import { useState } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { formatNumber, parseTypedNumber } from '@/format';
import type { FormField } from './FieldFrame';
import { Input, type InputProps } from './Input';

interface Extras extends Omit<InputProps, 'value' | 'onChangeText'> {
  /** Offers a minus sign, which the decimal keypad of iOS lacks. */
  signed?: boolean;
}

/** Keeps a number in the form, undefined when blank and NaN when the text is no number. */
export function NumberField<Values extends FieldValues, Output = Values>({
  control,
  name,
  signed,
  ...rest
}: FormField<Values, Output> & Extras) {
  const {
    field: { ref, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // The controller's own value falls back to the default once the field is cleared.
  const value: number | null | undefined = useWatch({ control, name });
  // Holds text that a number cannot, such as "12,", until the form is given another value.
  const [typed, setTyped] = useState<string>();
  const [seen, setSeen] = useState(value);
  if (!Object.is(seen, value)) {
    setSeen(value);
    if (typed !== undefined && !Object.is(parseTypedNumber(typed), value ?? undefined)) setTyped(undefined);
  }
  const text = typed ?? (value == null || Number.isNaN(value) ? '' : formatNumber(value));
  return (
    <Input
      ref={ref}
      keyboardType={
        signed
          ? Platform.select({ ios: 'numbers-and-punctuation' as const, default: 'numeric' as const })
          : 'decimal-pad'
      }
      selectTextOnFocus
      value={text}
      onChangeText={(next) => {
        setTyped(next);
        onChange(parseTypedNumber(next));
      }}
      onBlur={onBlur}
      error={fieldState.error && (Number.isNaN(value) ? 'Enter a number, such as 12.50.' : fieldState.error.message)}
      {...rest}
    />
  );
}
