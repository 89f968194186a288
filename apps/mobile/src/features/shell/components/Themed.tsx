import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkPalette, lightPalette, PaletteInUse, paperThemeFor } from '@/theme';

/** Hands the system's scheme to our controls, Paper, the navigator and the window behind them. */
export function Themed({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const base = palette.dark ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.page,
    text: palette.text,
    border: palette.hairline,
  };
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette.page]);
  return (
    <PaperProvider theme={paperThemeFor(palette)}>
      <ThemeProvider value={{ ...base, colors }}>
        <StatusBar style="auto" />
        <PaletteInUse value={palette}>{children}</PaletteInUse>
      </ThemeProvider>
    </PaperProvider>
  );
}
