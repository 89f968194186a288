import { useState } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { parseTypedNumber } from '@/format';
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
  const value: number | null | undefined = useWatch({ control, name });
  // Holds text such as "12," that a number cannot. The form reports its default for an undefined
  // value, so a blank is remembered against whatever the form answered.
  const [typed, setTyped] = useState<{ text: string; over?: number | null }>();
  const [shownValue, setShownValue] = useState(value);
  if (!Object.is(shownValue, value)) {
    setShownValue(value);
    if (typed && typed.text !== '' && !Object.is(parseTypedNumber(typed.text), value)) setTyped(undefined);
  }
  const text = typed?.text ?? (value == null || Number.isNaN(value) ? '' : String(value));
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
        setTyped({ text: next });
        onChange(parseTypedNumber(next));
      }}
      onBlur={onBlur}
      error={fieldState.error && (Number.isNaN(value) ? 'Enter a number, such as 12.50.' : fieldState.error.message)}
      {...rest}
    />
  );
}
