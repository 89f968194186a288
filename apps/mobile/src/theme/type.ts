import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'InstrumentSans_400Regular',
  medium: 'InstrumentSans_500Medium',
  semibold: 'InstrumentSans_600SemiBold',
  bold: 'InstrumentSans_700Bold',
  serif: 'DMSerifDisplay_400Regular',
} as const;

const face = (fontFamily: string, fontSize: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * (fontSize < 18 ? 1.4 : 1.2)),
  letterSpacing: fontSize < 18 ? 0 : -0.5,
});

export const typeScale = {
  hero: face(fonts.bold, 72),
  display: face(fonts.serif, 32),
  heading: face(fonts.serif, 20),
  figure: face(fonts.bold, 24),
  title: face(fonts.bold, 18),
  strong: face(fonts.bold, 16),
  label: face(fonts.medium, 16),
  body: face(fonts.regular, 16),
  small: face(fonts.regular, 14),
  smallStrong: face(fonts.semibold, 14),
  caption: face(fonts.regular, 12),
  captionStrong: face(fonts.semibold, 12),
  overline: { ...face(fonts.bold, 12), letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type CopyVariant = keyof typeof typeScale;
