import { CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Empty, Pill, RoundButton, Spinner, Tap, flash } from '@/components';
import { useCameraAccess } from '@/platform/cameraAccess';
import { haptics } from '@/platform/haptics';
import type { LocalFile } from '@/platform/localFile';
import { prepareCamera } from '@/platform/prepareCamera';
import { shrinkPhoto } from '@/platform/shrinkPhoto';
import { darkPalette, radius, size, space } from '@/theme';

import { CameraDenied } from './CameraDenied';

interface Props {
  prompt: string;
  onPhoto: (photo: LocalFile) => void;
}

/** The live camera, or what stands in its way. */
export function Viewfinder(props: Props) {
  const access = useCameraAccess();
  const [broken, setBroken] = useState(false);
  if (access === 'denied') return <CameraDenied />;
  if (access === 'granted' && !broken) return <LiveCamera {...props} onBroken={() => setBroken(true)} />;
  return (
    <View style={styles.waiting}>
      {broken ? (
        <Empty
          icon={CameraOff}
          title="The camera did not start"
          message="Another app may be using it. Close that app, or choose a photo."
          action={{ label: 'Try again', onPress: () => setBroken(false) }}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

function LiveCamera({ prompt, onPhoto, onBroken }: Props & { onBroken: () => void }) {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [taking, setTaking] = useState(false);
  const [torch, setTorch] = useState(false);

  async function takePhoto() {
    setTaking(true);
    haptics.shutter();
    const picture = await camera.current?.takePictureAsync({ imageType: 'jpg', quality: 0.95 }).catch(() => null);
    if (picture) onPhoto(await shrinkPhoto({ uri: picture.uri, name: 'photo.jpg', type: 'image/jpeg' }));
    else flash.error('The photo was not taken. Try again.');
    setTaking(false);
  }

  return (
    <View style={styles.frame}>
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={torch}
        onCameraReady={() => prepareCamera().then(() => setReady(true))}
        onMountError={onBroken}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay}>
        <View>
          <Pill label={prompt} />
        </View>
        <View aria-hidden style={styles.guide} />
        <View style={styles.controls}>
          <View style={{ width: size.target }} />
          <Tap
            aria-label="Take photo"
            disabled={!ready || taking}
            onPress={takePhoto}
            style={[styles.shutter, (!ready || taking) && styles.dimmed]}
          />
          <RoundButton
            icon={torch ? FlashlightOff : Flashlight}
            label={torch ? 'Turn torch off' : 'Turn torch on'}
            onPress={() => setTorch(!torch)}
          />
        </View>
      </View>
    </View>
  );
}

// What lies over the live picture keeps the same colours in both schemes.
const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'center' },
  frame: { flex: 1, borderRadius: radius.xxl, overflow: 'hidden', backgroundColor: darkPalette.card },
  overlay: { flex: 1, alignItems: 'center', gap: space.md, padding: space.lg },
  guide: { flex: 1, alignSelf: 'stretch', borderWidth: 2, borderRadius: radius.lg, borderColor: darkPalette.mint },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.huge },
  shutter: {
    width: size.fab + space.sm,
    height: size.fab + space.sm,
    borderRadius: radius.pill,
    borderWidth: space.xs,
    borderColor: darkPalette.text,
    backgroundColor: darkPalette.mint,
  },
  dimmed: { opacity: 0.5 },
});
