import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';
import { useFonts } from 'expo-font';
import { fonts } from '@/theme';

const files = {
  [fonts.regular]: InstrumentSans_400Regular,
  [fonts.medium]: InstrumentSans_500Medium,
  [fonts.semibold]: InstrumentSans_600SemiBold,
  [fonts.bold]: InstrumentSans_700Bold,
  [fonts.serif]: DMSerifDisplay_400Regular,
};

/** A font that fails to load is no reason to keep the app shut. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(files);
  return loaded || error !== null;
}
