import type { Spot } from '@payables/domain';
import { Image } from 'expo-image';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaSource } from '@/data';
import { lightPalette, radius } from '@/theme';

export type { Spot };

/** Height over width, until the page has loaded. */
export const A4_SHAPE = Math.SQRT2;
const MARK_MARGIN = 4;

interface Props {
  fileKey: string;
  page: number;
  width: number;
  shape: number;
  mark?: Spot['box'];
  markRef?: Ref<View>;
  onShape: (shape: number) => void;
  onError?: () => void;
}

export function PagePicture({ fileKey, page, width, shape, mark, markRef, onShape, onError }: Props) {
  const height = width * shape;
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
        style={StyleSheet.absoluteFill}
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
