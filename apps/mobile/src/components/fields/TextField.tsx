import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { RoundButton } from '../basics/RoundButton';
import type { FormField } from './FieldFrame';
import { Input, type InputProps } from './Input';

export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  secureTextEntry,
  ...rest
}: FormField<Values, Output> & Omit<InputProps, 'value'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [shown, setShown] = useState(false);
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onBlur={onBlur}
      error={fieldState.error?.message}
      secureTextEntry={secureTextEntry && !shown}
      right={
        secureTextEntry && (
          <RoundButton
            bare
            icon={shown ? EyeOff : Eye}
            label={shown ? 'Hide characters' : 'Show characters'}
            onPress={() => setShown(!shown)}
          />
        )
      }
      {...rest}
      onChangeText={(text) => {
        onChange(text);
        rest.onChangeText?.(text);
      }}
    />
  );
}
