import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Modal, StyleSheet, View } from 'react-native';

import { Button, FieldFrame, PageFrame, flash, ToastHost, type FormField } from '@/components';
import { keepFile, showFailure } from '@/data';
import { pickPhotos, type LocalFile } from '@/platform/pickers';
import { radius, space } from '@/theme';

import { useUpload } from '../hooks/useUpload';
import { DocumentView } from './DocumentView';
import { Thumbnail } from './Thumbnail';
import { UploadStatus } from './UploadStatus';
import { Viewfinder } from './Viewfinder';

/**
 * One optional photo. It is uploaded at once, and the form keeps its file key, or null. In a form that saves through
 * the outbox, `queued` keeps it on the device, to go up with its record.
 */
export function PhotoField<Values extends FieldValues, Output = Values>({
  control,
  name,
  queued,
  onUnsent,
  ...frame
}: FormField<Values, Output> & { queued?: boolean; onUnsent?: (isUnsent: boolean) => void }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const upload = useUpload(([fileKey]) => onChange(fileKey));
  const isUnsent = upload.state.step !== 'idle';
  useEffect(() => onUnsent?.(isUnsent), [onUnsent, isUnsent]);
  const [aiming, setAiming] = useState(false);

  const close = () => setAiming(false);
  const send = (photos: LocalFile[]) => {
    close();
    if (queued && photos[0]) keepFile(photos[0]).then(onChange, showFailure);
    else void upload.send(photos);
  };
  const choose = () => pickPhotos().then(send, () => flash.error('That photo could not be opened. Choose another.'));
  const chooseButton = (
    <Button label="Choose from photos" icon={Images} variant="outlined" size="small" onPress={choose} />
  );

  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      {isUnsent ? (
        <UploadStatus upload={upload} />
      ) : value ? (
        <>
          {queued ? <Thumbnail fileKey={value} style={styles.preview} /> : <DocumentView fileKeys={[value]} />}
          <Button label="Remove photo" variant="text" size="small" onPress={() => onChange(null)} />
        </>
      ) : (
        <View style={styles.choices}>
          <Button label="Use camera" icon={Camera} variant="outlined" size="small" onPress={() => setAiming(true)} />
          {chooseButton}
        </View>
      )}
      {aiming && (
        <Modal statusBarTranslucent navigationBarTranslucent aria-label={frame.label} onRequestClose={close}>
          <PageFrame title={frame.label} nav="close" onBack={close} scroll={false}>
            <View style={styles.stage}>
              <Viewfinder prompt="Hold the camera still" onPhoto={(photo) => send([photo])} />
              {chooseButton}
            </View>
          </PageFrame>
          <ToastHost />
        </Modal>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: radius.xl },
  choices: { gap: space.sm },
  stage: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
