import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Empty, Notice } from '@/components';
import { openSettings } from '@/platform/openSettings';

export function CameraDenied() {
  const [needsDirections, setNeedsDirections] = useState(false);
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
      <Empty
        icon={CameraOff}
        title="Camera access is off"
        message="Payables uses the camera only to photograph your documents. Allow it in settings, or choose a photo."
        action={{ label: 'Open settings', onPress: async () => setNeedsDirections(!(await openSettings())) }}
      />
      {needsDirections && (
        <Notice
          title="Allow the camera in your browser"
          message="Select the icon at the left of the address bar, set Camera to Allow, then reload this page."
        />
      )}
    </ScrollView>
  );
}
