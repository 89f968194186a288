import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { fonts, size, space, usePalette } from '@/theme';
import { FieldFrame, useFieldBox, type FormField } from './FieldFrame';

export function DateField<Values extends FieldValues, Output = Values>({
  control,
  name,
  optional,
  ...frame
}: FormField<Values, Output> & { optional?: boolean }) {
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const error = fieldState.error?.message;
  const box = useFieldBox(error, focused);
  return (
    <FieldFrame {...frame} error={error}>
      <View style={box}>
        <input
          ref={ref}
          type="date"
          max="9999-12-31"
          aria-label={frame.label}
          aria-invalid={!!error}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value || (optional ? null : ''))}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          style={{
            flex: 1,
            minWidth: 0,
            height: size.field - 2,
            padding: `0 ${space.md}px 0 ${space.lg}px`,
            border: 0,
            outline: 0,
            background: 'none',
            color: palette.text,
            colorScheme: palette.dark ? 'dark' : 'light',
            fontFamily: fonts.regular,
            fontSize: 16,
          }}
        />
      </View>
    </FieldFrame>
  );
}
