import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Copy } from '@/components';
import { useOnline } from '@/data';
import { space, usePalette } from '@/theme';

/** Puts a strip above every page while the server is out of reach. */
export function ConnectionFrame({ children }: { children: ReactNode }) {
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const { ink, tint } = usePalette().tones.waiting;
  return (
    <View style={styles.frame}>
      {!online && (
        <View role="status" style={[styles.strip, { backgroundColor: tint, paddingTop: insets.top + space.sm }]}>
          <WifiOff size={16} color={ink} />
          <Copy variant="smallStrong" tone="waiting">
            {"You're offline"}
          </Copy>
        </View>
      )}
      {/* The strip has cleared the status bar, so the page must not do so again. */}
      <SafeAreaInsetsContext value={online ? insets : { ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.sm },
});
