import type { PageTurns } from '@payables/domain';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pill, Tap, ToastHost } from '@/components';
import { radius, space, usePalette } from '@/theme';

import { DocumentPane } from './DocumentPane';
import { Thumbnail } from './Thumbnail';

interface Props {
  fileKeys: readonly string[];
  turns?: PageTurns;
  height?: number;
}

/** A preview of a record's files that opens them full screen. Draws nothing when there are none. */
export function DocumentView({ fileKeys, turns, height = 180 }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const [first] = fileKeys;
  if (!first) return null;
  const label = fileKeys.length > 1 ? `View ${fileKeys.length} pages` : 'View document';
  const close = () => setOpen(false);
  return (
    <>
      <Tap aria-label={label} onPress={() => setOpen(true)}>
        <Thumbnail fileKey={first} style={[styles.preview, { height, borderColor: palette.hairline }]} />
        <View style={styles.corner}>
          <Pill label={label} icon={Maximize2} />
        </View>
      </Tap>
      {open && (
        <Modal statusBarTranslucent navigationBarTranslucent aria-label="Document" onRequestClose={close}>
          <View
            style={{ flex: 1, backgroundColor: palette.inset, paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <DocumentPane fileKeys={fileKeys} turns={turns} onClose={close} />
          </View>
          <ToastHost />
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { borderWidth: 1, borderRadius: radius.xl },
  corner: { position: 'absolute', right: space.md, bottom: space.md },
});
