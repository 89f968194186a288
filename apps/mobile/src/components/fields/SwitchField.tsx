import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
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
      {/* The words are part of the switch's target, as a label is of a checkbox's. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={{ flex: 1, alignSelf: 'stretch', justifyContent: 'center' }}
      >
        <Copy variant="label">{label}</Copy>
        {!!(error ?? hint) && (
          <Copy variant="caption" tone={error ? 'bad' : 'neutral'}>
            {error?.message ?? hint}
          </Copy>
        )}
      </Pressable>
      <Switch aria-label={label} hitSlop={space.md} color={palette.accent} value={!!value} onValueChange={onChange} />
    </View>
  );
}
