import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Copy, Empty } from '@/components';
import { usePalette } from '@/theme';
import { Themed } from '../components/Themed';

/** It takes the place of the root layout, and so of its theme. */
export const CrashScreen = (props: ErrorBoundaryProps) => (
  <Themed>
    <Apology {...props} />
  </Themed>
);

function Apology({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: usePalette().page }}>
      <Empty
        icon={TriangleAlert}
        title="This screen stopped working"
        message="What you saved is safe. Try again, and tell your admin if it keeps happening."
        action={{ label: 'Try again', onPress: retry }}
      >
        <Copy variant="caption" muted center selectable>
          {error.message}
        </Copy>
      </Empty>
    </View>
  );
}
