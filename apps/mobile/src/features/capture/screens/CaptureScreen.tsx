import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { StyleSheet, View } from 'react-native';

import { Button, LeaveGuard, PageFrame } from '@/components';
import { space } from '@/theme';

import { FileDrop } from '../components/FileDrop';
import { PageReview } from '../components/PageReview';
import { UploadStatus } from '../components/UploadStatus';
import { Viewfinder } from '../components/Viewfinder';
import { useCapture, type Capture } from '../hooks/useCapture';

export function CaptureScreen() {
  const capture = useCapture();
  return (
    <PageFrame title={capture.subject === 'invoice' ? 'New invoice' : 'New receipt'} nav="close" scroll={false}>
      <View style={styles.stage}>
        <CaptureStep capture={capture} />
      </View>
      {capture.subject === 'invoice' && capture.pages.length + capture.upload.files.length === 0 && (
        <FileDrop onDrop={capture.sendAsDrafts} />
      )}
      <LeaveGuard when={capture.hasUnsavedWork} />
    </PageFrame>
  );
}

function CaptureStep({ capture }: { capture: Capture }) {
  const { upload, pages, subject } = capture;
  if (upload.state.step !== 'idle') {
    const photo = upload.files.find(({ type }) => type.startsWith('image/'));
    return (
      <View style={styles.sending}>
        {photo && (
          <Image source={photo.uri} accessibilityLabel="The captured page" contentFit="contain" style={styles.fill} />
        )}
        <UploadStatus upload={upload} />
      </View>
    );
  }
  if (!capture.aiming) return <PageReview capture={capture} />;
  return (
    <>
      <Viewfinder
        prompt={pages.length > 0 ? `Page ${pages.length + 1}` : `Fit the whole ${subject} in the frame`}
        onPhoto={capture.keepPhoto}
      />
      <Button label="Choose from photos" icon={Images} variant="outlined" onPress={capture.choosePhotos} />
      {pages.length > 0 ? (
        <Button label="No more pages" variant="text" size="small" onPress={capture.reviewPages} />
      ) : (
        <View style={styles.otherWays}>
          <Button label="PDF or XML" icon={FileText} variant="text" size="small" onPress={capture.chooseFile} />
          {subject === 'invoice' && (
            <Button label="Type it in" icon={Keyboard} variant="text" size="small" onPress={capture.typeByHand} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  sending: { flex: 1, justifyContent: 'center', gap: space.lg, paddingBottom: space.lg },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
