import { Image } from 'expo-image';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { Button, Copy } from '@/components';
import { radius, space, usePalette } from '@/theme';

import type { Capture } from '../hooks/useCapture';

/** The page just taken, to be kept, taken again or followed by another. */
export function PageReview({ capture }: { capture: Capture }) {
  const count = capture.pages.length;
  return (
    <>
      <View style={[styles.frame, { backgroundColor: usePalette().inset }]}>
        <Image
          source={capture.pages.at(-1)?.uri}
          accessibilityLabel={`Page ${count}`}
          contentFit="contain"
          style={styles.fill}
        />
      </View>
      <Copy variant="small" muted center>
        Page {count}. Check that the figures are sharp.
      </Copy>
      <View style={styles.choices}>
        <Button label="Retake" icon={RotateCcw} variant="outlined" onPress={capture.retake} style={styles.choice} />
        {capture.canAddPage && (
          <Button label="Add page" icon={Plus} variant="outlined" onPress={capture.addPage} style={styles.choice} />
        )}
      </View>
      <Button label={count > 1 ? `Use ${count} pages` : 'Use photo'} size="footer" onPress={capture.sendPages} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, borderRadius: radius.xxl, overflow: 'hidden' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  choice: { flexGrow: 1 },
});
