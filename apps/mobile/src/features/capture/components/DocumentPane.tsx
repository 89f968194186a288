import type { PageTurns } from '@payables/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components';
import { size, space, usePalette } from '@/theme';

import { FilePages } from './FilePages';
import type { Spot } from './PagePicture';
import { Pinchable } from './Pinchable';
import { ShareButton } from './ShareButton';

const MAX_ZOOM = 4;
const ZOOM_STEP = 1.6;
/** How much of the page shows above and before a marked place. */
const LEAD_IN = 200;

interface Props {
  fileKeys: readonly string[];
  turns?: PageTurns;
  spot?: Spot;
  onClose?: () => void;
}

/** All pages of a document with zoom, turn and share, filling its parent. */
export function DocumentPane({ fileKeys, turns, spot, onClose }: Props) {
  const palette = usePalette();
  const [paneWidth, setPaneWidth] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [turned, setTurned] = useState(0);
  const zoomBy = (factor: number) => setZoom((now) => Math.max(1, Math.min(MAX_ZOOM, now * factor)));
  const pageWidth = Math.min(paneWidth - 2 * space.lg, size.column) * zoom;

  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const pages = useRef<View>(null);
  const mark = useRef<View>(null);
  useEffect(() => {
    if (!spot || !pages.current) return;
    mark.current?.measureLayout(pages.current, (x, y) => {
      down.current?.scrollTo({ y: Math.max(0, y - LEAD_IN) });
      across.current?.scrollTo({ x: Math.max(0, x - LEAD_IN) });
    });
  }, [spot]);

  return (
    <View
      style={[styles.fill, { backgroundColor: palette.inset }]}
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
    >
      <View style={styles.tools}>
        <View style={styles.fill}>{onClose && <RoundButton icon={X} label="Close" onPress={onClose} />}</View>
        <RoundButton icon={RotateCw} label="Turn" onPress={() => setTurned(turned + 1)} />
        <RoundButton icon={ZoomOut} label="Zoom out" disabled={zoom === 1} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <RoundButton icon={ZoomIn} label="Zoom in" disabled={zoom === MAX_ZOOM} onPress={() => zoomBy(ZOOM_STEP)} />
        {fileKeys.length === 1 && fileKeys.map((key) => <ShareButton key={key} fileKey={key} label="Share" />)}
      </View>
      <Pinchable onPinch={zoomBy}>
        <ScrollView ref={down} tabIndex={0}>
          <ScrollView ref={across} horizontal contentContainerStyle={styles.sideways}>
            <View ref={pages} style={styles.pages}>
              {pageWidth > 0 &&
                fileKeys.map((fileKey, index) => (
                  <View key={`${index}:${fileKey}`} style={styles.file}>
                    <FilePages
                      fileKey={fileKey}
                      width={pageWidth}
                      quartersOf={(page) => ((turns?.[fileKey]?.[page - 1] ?? 0) + turned) % 4}
                      spot={spot}
                      markRef={mark}
                    />
                    {fileKeys.length > 1 && <ShareButton fileKey={fileKey} label={`Share page ${index + 1}`} />}
                  </View>
                ))}
            </View>
          </ScrollView>
        </ScrollView>
      </Pinchable>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.topBar,
    paddingHorizontal: space.lg,
  },
  sideways: { flexGrow: 1, justifyContent: 'center' },
  pages: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  file: { gap: space.md },
});
