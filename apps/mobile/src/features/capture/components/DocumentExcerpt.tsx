import type { PageTurns } from '@payables/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, usePalette } from '@/theme';

import { turnBox, turnShape } from '../turning';
import { A4_SHAPE, PagePicture, type Spot } from './PagePicture';

const HEIGHT = 56;
/** At this width a page's ordinary print is about as large as a caption. */
const PAGE_WIDTH = 720;

const clamp = (value: number, most: number) => Math.max(0, Math.min(value, most));

/** A strip of the page round the place where a value was read. */
export function DocumentExcerpt({ spot, turns }: { spot: Spot; turns?: PageTurns }) {
  const { fileKey, page } = spot;
  const quarters = turns?.[fileKey]?.[page - 1] ?? 0;
  const box = turnBox(spot.box, quarters);
  const palette = usePalette();
  const [frameWidth, setFrameWidth] = useState(0);
  const [shape, setShape] = useState(A4_SHAPE);
  const width = Math.max(frameWidth, Math.min(PAGE_WIDTH, (0.9 * frameWidth) / box.width));
  // A label usually stands to the left of its value, so the value sits at the right.
  const left = clamp((box.x + box.width) * width - 0.95 * frameWidth, width - frameWidth);
  const height = width * turnShape(shape, quarters);
  const top = clamp((box.y + box.height / 2) * height - HEIGHT / 2, height - HEIGHT);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: palette.inset, borderColor: palette.hairline }]}
    >
      {frameWidth > 0 && (
        <View style={{ position: 'absolute', left: -left, top: -top }}>
          <PagePicture
            fileKey={fileKey}
            page={page}
            width={width}
            shape={shape}
            quarters={quarters}
            mark={spot.box}
            onShape={setShape}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
});
