import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { radius, size, space, usePalette } from '@/theme';
import { Copy } from '../basics/Copy';

export interface FieldLabel {
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export interface FormField<Values extends FieldValues, Output = Values> extends FieldLabel {
  /** May be left out inside a FormProvider. */
  control?: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldLabel & { error?: string; children: ReactNode }) {
  return (
    <View style={[{ gap: space.xs }, style]}>
      <Copy variant="label">{label}</Copy>
      {children}
      {error ? (
        <Copy role="alert" variant="caption" tone="bad">
          {error}
        </Copy>
      ) : (
        !!hint && (
          <Copy variant="caption" muted>
            {hint}
          </Copy>
        )
      )}
    </View>
  );
}

/** The box that typed and picked fields share. */
export function useFieldBox(error?: string, focused?: boolean): ViewStyle {
  const palette = usePalette();
  const borderColor = error ? palette.tones.bad.ink : focused ? palette.accent : palette.border;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.field,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor,
    backgroundColor: palette.card,
    boxShadow: focused ? `0 0 0 1px ${borderColor}` : undefined,
  };
}
