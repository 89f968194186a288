import { useIsFocused } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Empty } from '@/components';
import { watchFileDrops } from '@/platform/fileDrop';
import type { LocalFile } from '@/platform/localFile';
import { radius, space, usePalette } from '@/theme';

/** Takes the files that are dropped anywhere on the web page while its screen is in front. Put it after the Page. */
export function FileDrop({ onDrop }: { onDrop: (files: LocalFile[]) => void }) {
  const palette = usePalette();
  const inFront = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const dropped = useEffectEvent(onDrop);
  useEffect(
    () => (inFront ? watchFileDrops({ onHover: setHovering, onDrop: (files) => dropped(files) }) : undefined),
    [inFront],
  );
  if (!hovering) return null;
  return (
    <View style={[styles.cover, { backgroundColor: palette.page, borderColor: palette.accent }]}>
      <Empty icon={FileUp} title="Drop invoices here" message="Each file is read and becomes a draft to review." />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: space.sm,
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.xxl,
    pointerEvents: 'none',
  },
});
