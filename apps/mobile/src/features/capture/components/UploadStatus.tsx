import { StyleSheet, View } from 'react-native';

import { Button, Copy, Notice } from '@/components';
import { radius, space, usePalette } from '@/theme';

import type { Upload } from '../hooks/useUpload';

export function UploadStatus({ upload: { state, retry, discard } }: { upload: Upload }) {
  const palette = usePalette();
  if (state.step === 'idle') return null;
  if (state.step === 'failed') {
    return (
      <View style={styles.stack}>
        <Notice tone="bad" title="The upload failed" message={state.message} />
        {state.canRetry && <Button label="Try again" onPress={retry} />}
        <Button label="Choose another" variant="outlined" onPress={discard} />
      </View>
    );
  }
  const percent = Math.round(state.share * 100);
  return (
    <View role="progressbar" aria-label="Uploading" aria-valuenow={percent} style={styles.stack}>
      <View style={[styles.track, { backgroundColor: palette.inset }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.mint }]} />
      </View>
      <Copy muted center>
        Uploading, {percent}%
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  track: { height: space.md, borderRadius: radius.pill },
});
