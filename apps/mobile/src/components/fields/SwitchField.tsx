import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { size, space, usePalette } from '@/theme';
import { Copy } from '../basics/Copy';
import type { FormField } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  style,
}: FormField<Values, Output>) {
  const palette = usePalette();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={[{ flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target }, style]}>
      <View style={{ flex: 1 }}>
        <Copy variant="label">{label}</Copy>
        {!!(error ?? hint) && (
          <Copy variant="caption" tone={error ? 'bad' : 'neutral'}>
            {error?.message ?? hint}
          </Copy>
        )}
      </View>
      <Switch aria-label={label} hitSlop={space.md} color={palette.accent} value={!!value} onValueChange={onChange} />
    </View>
  );
}
