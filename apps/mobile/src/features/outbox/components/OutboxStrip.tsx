import { usePathname } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Copy, Tap } from '@/components';
import { useOnline, useOutbox } from '@/data';
import { formatCount } from '@/format';
import { size, space, usePalette } from '@/theme';
import { openOutbox } from '../wording';

/** Only what needs saying: an outbox that is emptying by itself is no news. */
function useNews(online: boolean) {
  const items = useOutbox('items');
  const delay = useOutbox('delay');
  const unfinished = Object.keys(useOutbox('unfinished')).length;
  // In the outbox it is all in view, and a form would be left by a tap here.
  if (/^\/(outbox|capture)$|\/(edit|receive|new)$/.test(usePathname())) return undefined;
  const parked = items.filter((item) => item.parked).length;
  if (parked > 0) return { tone: 'bad', words: `${formatCount(parked, 'item')} could not be sent` } as const;
  if (items.length > 0 && (!online || delay)) return { tone: 'waiting', words: `${items.length} to send` } as const;
  return unfinished > 0 ? ({ tone: 'waiting', words: formatCount(unfinished, 'unfinished form') } as const) : undefined;
}

/** Puts a strip above every page while the server is out of reach, or work on this device is held up. */
export function OutboxStrip({ children }: { children: ReactNode }) {
  const online = useOnline();
  const news = useNews(online);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [height, setHeight] = useState(0);
  const tone = news?.tone ?? 'waiting';
  const { ink, tint } = usePalette().tones[tone];
  const shown = !online || !!news;
  const Icon = !online ? WifiOff : tone === 'bad' ? CircleAlert : CloudUpload;
  const line = (
    <>
      <Icon size={16} color={ink} />
      {!online && (
        <Copy variant="smallStrong" tone={tone}>
          {"You're offline"}
        </Copy>
      )}
      {news && (
        <Copy variant={online ? 'smallStrong' : 'small'} tone={tone}>
          {news.words}
        </Copy>
      )}
    </>
  );
  return (
    <View style={styles.frame}>
      {shown && (
        <View
          role="status"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={{ backgroundColor: tint, paddingTop: insets.top }}
        >
          {news ? (
            <Tap aria-label={`Outbox: ${news.words}`} onPress={openOutbox} style={[styles.line, styles.target]}>
              {line}
              <ChevronRight size={16} color={ink} />
            </Tap>
          ) : (
            <View style={styles.line}>{line}</View>
          )}
        </View>
      )}
      {/* The strip has cleared the status bar, so the page must not do so again. The frame tells it how far down it starts. */}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>
        <SafeAreaFrameContext value={shown ? { ...frame, y: height, height: frame.height - height } : frame}>
          {children}
        </SafeAreaFrameContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  target: { minHeight: size.target },
});
