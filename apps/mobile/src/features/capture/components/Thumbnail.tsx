import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaSource, useOnline } from '@/data';
import { usePalette } from '@/theme';

/** The top of a file's first page, cropped to fill `style`. */
export function Thumbnail({ fileKey, style }: { fileKey: string; style?: StyleProp<ViewStyle> }) {
  const palette = usePalette();
  const source = useMediaSource(fileKey, 'thumbnail');
  const [failedSource, setFailedSource] = useState<typeof source>();
  // A picture that failed offline gets another try with the connection.
  const online = useOnline();
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online) setFailedSource(undefined);
  }
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.inset }, style]}>
      {source && source === failedSource ? (
        <ImageOff size={32} color={palette.muted} />
      ) : (
        <Image
          source={source}
          recyclingKey={fileKey}
          accessibilityLabel=""
          contentFit="cover"
          contentPosition="top"
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
