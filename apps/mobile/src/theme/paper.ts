import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Palette } from './palette';
import { fonts } from './type';

export function paperThemeFor(palette: Palette): MD3Theme {
  const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = palette;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: card,
      primaryContainer: palette.mint,
      onPrimaryContainer: palette.onMint,
      secondaryContainer: palette.tones.good.tint,
      onSecondaryContainer: palette.accent,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.inset,
      onSurfaceDisabled: palette.muted,
      outline: palette.border,
      outlineVariant: palette.hairline,
      error: palette.tones.bad.ink,
      backdrop: palette.scrim,
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}
