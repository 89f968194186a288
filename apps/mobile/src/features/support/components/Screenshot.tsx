import { Image } from 'expo-image';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { Button, PageFrame, Tap } from '@/components';
import { useFileSource } from '@/data/media';
import { radius } from '@/theme';

/** Read through the ticket, because the operator cannot reach another company's media. */
export function Screenshot({ ticketId, fileKey }: { ticketId: string; fileKey: string }) {
  const source = useFileSource(`/tickets/${ticketId}/attachments/${fileKey}`);
  const [open, setOpen] = useState(false);
  const [failed, setFailed] = useState(false);
  const close = () => setOpen(false);
  if (failed) {
    return <Button label="Reload screenshot" variant="outlined" size="small" onPress={() => setFailed(false)} />;
  }
  return (
    <>
      <Tap aria-label="View screenshot" onPress={() => setOpen(true)}>
        <Image source={source} alt="" contentPosition="top" onError={() => setFailed(true)} style={styles.preview} />
      </Tap>
      {open && (
        <Modal statusBarTranslucent navigationBarTranslucent aria-label="Screenshot" onRequestClose={close}>
          <PageFrame title="Screenshot" nav="close" onBack={close} scroll={false}>
            <Image source={source} alt="Screenshot" contentFit="contain" style={styles.whole} />
          </PageFrame>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 160, borderRadius: radius.md },
  whole: { flex: 1 },
});
