import { StyleSheet, View } from 'react-native';

import { Button, Notice, Progress } from '@/components';
import { space } from '@/theme';

import type { UploadState } from '../hooks/useUpload';

type Upload = { state: UploadState; retry: () => void; discard: () => void; sendLater?: () => void };

export function UploadStatus({ upload: { state, retry, discard, sendLater } }: { upload: Upload }) {
  if (state.step === 'idle') return null;
  if (state.step === 'failed') {
    return (
      <View style={styles.stack}>
        <Notice tone="bad" title="The upload failed" message={state.message} />
        {state.canRetry && <Button label="Try again" onPress={retry} />}
        {state.canRetry && sendLater && <Button label="Send it later" variant="outlined" onPress={sendLater} />}
        <Button label="Choose another" variant="outlined" onPress={discard} />
      </View>
    );
  }
  return <Progress label="Uploading" share={state.share} />;
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
});
