import type { Spot } from '@payables/domain';
import { Image } from 'expo-image';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaSource } from '@/data';
import { lightPalette, radius } from '@/theme';

import { turnBox, turnShape } from '../turning';

export type { Spot };

/** Height over width, until the page has loaded. */
export const A4_SHAPE = Math.SQRT2;
const MARK_MARGIN = 4;

interface Props {
  fileKey: string;
  page: number;
  width: number;
  /** Of the page as it is stored, as is `mark`. */
  shape: number;
  /** Quarter turns clockwise. */
  quarters: number;
  mark?: Spot['box'];
  markRef?: Ref<View>;
  onShape: (shape: number) => void;
  onError?: () => void;
}

export function PagePicture({ fileKey, page, width, shape, quarters, mark: box, markRef, onShape, onError }: Props) {
  const height = width * turnShape(shape, quarters);
  const [across, down] = quarters % 2 ? [height, width] : [width, height];
  const mark = box && turnBox(box, quarters);
  return (
    <View style={{ width, height }}>
      <Image
        source={useMediaSource(fileKey, page)}
        accessibilityLabel={`Page ${page} of the document`}
        contentFit="fill"
        // Zooming would otherwise enlarge a copy made for the smaller size.
        allowDownscaling={false}
        onLoad={({ source }) => onShape(source.height / source.width)}
        onError={onError}
        style={{
          width: across,
          height: down,
          position: 'absolute',
          left: (width - across) / 2,
          top: (height - down) / 2,
          transform: [{ rotate: `${quarters * 90}deg` }],
        }}
      />
      {mark && (
        <View
          ref={markRef}
          testID="read-here"
          style={[
            styles.mark,
            {
              left: mark.x * width - MARK_MARGIN,
              top: mark.y * height - MARK_MARGIN,
              width: mark.width * width + 2 * MARK_MARGIN,
              height: mark.height * height + 2 * MARK_MARGIN,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Paper is light in both schemes.
  mark: { position: 'absolute', borderWidth: 2, borderRadius: radius.xs, borderColor: lightPalette.accent },
});
