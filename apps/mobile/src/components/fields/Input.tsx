import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, size, space, usePalette } from '@/theme';
import { FieldFrame, useFieldBox, type FieldLabel } from './FieldFrame';

export interface InputProps extends FieldLabel, Omit<TextInputProps, 'style'> {
  error?: string;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text box for state kept outside a form. */
export function Input({ label, hint, error, style, right, onFocus, onBlur, ...rest }: InputProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(error, focused);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={box}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={palette.muted}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.text,
            rest.multiline && inputStyles.tall,
            { color: rest.editable === false ? palette.muted : palette.text },
          ]}
        />
        {right}
      </View>
    </FieldFrame>
  );
}

export const inputStyles = StyleSheet.create({
  // The box draws the focus ring, in place of the browser's square one.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    paddingHorizontal: space.lg,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
