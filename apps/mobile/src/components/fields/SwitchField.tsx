import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { size, space, usePalette } from '@/theme';
import { Copy } from '../basics/Copy';
import type { FieldLabel, FormField } from './FieldFrame';

interface Props extends FieldLabel {
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

/** A labelled switch for a setting that takes effect at once. */
export function SwitchRow({ label, hint, error, style, value, onChange }: Props) {
  const palette = usePalette();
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
            {error ?? hint}
          </Copy>
        )}
      </Pressable>
      <Switch aria-label={label} hitSlop={space.md} color={palette.accent} value={value} onValueChange={onChange} />
    </View>
  );
}

export function SwitchField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...look
}: FormField<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return <SwitchRow {...look} value={!!value} onChange={onChange} error={error?.message} />;
}
