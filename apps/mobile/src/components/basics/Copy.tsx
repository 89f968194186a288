import { Text, type TextProps } from 'react-native';
import { typeScale, usePalette, type CopyVariant, type Tone } from '@/theme';

export interface CopyProps extends TextProps {
  variant?: CopyVariant;
  tone?: Tone;
  muted?: boolean;
  center?: boolean;
}

export function Copy({ variant = 'body', tone, muted, center, style, ...rest }: CopyProps) {
  const palette = usePalette();
  const color = tone ? palette.tones[tone].ink : muted ? palette.muted : palette.text;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...rest}
      style={[typeScale[variant], { color, maxWidth: '100%' }, center && { textAlign: 'center' }, style]}
    />
  );
}
